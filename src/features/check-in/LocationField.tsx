import type { ReactNode } from 'react';

import { ListRow, SwitchRow } from '../../components/ListRow';
import type { CheckInLocation } from '../../domain/checkIn';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { useUpdateSettings } from '../../hooks/useSettings';
import { isMovedToEarlierDay, type Draft } from './draft';
import { useDraft, useDraftStore } from './draftStore';
import { requestLocation } from './readings';

const ROW = { icon: 'location-outline', title: 'Location', isTitleStrong: true } as const;

function describeLocation({ placeName }: CheckInLocation): string {
  return placeName ?? 'Approximate area, without a name';
}

function describeRequest({ location, isLocationPending }: Draft): string {
  if (location) return describeLocation(location);
  return isLocationPending ? 'Finding your area…' : 'Not available right now';
}

/** An edit can remove the stored location, but never reads a new one. */
function StoredLocationRow(): ReactNode {
  const draftStore = useDraftStore();
  const location = useDraft((draft) => draft.location);
  const isIncluded = useDraft((draft) => draft.isLocationIncluded);
  if (!location) return <ListRow {...ROW} subtitle="Not recorded" />;
  return (
    <SwitchRow
      {...ROW}
      subtitle={isIncluded ? describeLocation(location) : 'Removed when you save'}
      isOn={isIncluded}
      onChange={(isLocationIncluded) => draftStore.setState({ isLocationIncluded })}
    />
  );
}

function CurrentLocationRow(): ReactNode {
  const { location: locationService } = useServices();
  const { status, requestPermission } = usePermission(locationService);
  const openSystemSettings = useOpenSystemSettings();
  const writeDatabase = useDatabaseWrite();
  const updateSettings = useUpdateSettings();
  const draftStore = useDraftStore();
  const description = useDraft(describeRequest);
  const isOn = useDraft(
    (draft) => draft.isLocationIncluded && (status === 'granted' || draft.location !== null),
  );

  async function toggleLocation(isLocationIncluded: boolean): Promise<void> {
    const needsPermission = isLocationIncluded && status !== 'granted';
    if (needsPermission && (await requestPermission()) !== 'granted') return;
    // Switching off applies to this check-in even if the choice cannot be remembered.
    draftStore.setState({ isLocationIncluded });
    updateSettings({ isLocationEnabled: isLocationIncluded });
    const { location, isLocationPending } = draftStore.getState();
    if (isLocationIncluded && !location && !isLocationPending) {
      await requestLocation(draftStore, locationService, writeDatabase);
    }
  }

  if (status === 'denied' && !isOn) {
    return (
      <ListRow {...ROW} subtitle="Allow it in your phone’s settings" onPress={openSystemSettings} />
    );
  }
  return (
    <SwitchRow
      {...ROW}
      subtitle={isOn ? description : 'Off'}
      isOn={isOn}
      onChange={toggleLocation}
    />
  );
}

export function LocationField(): ReactNode {
  const isEditing = useDraft((draft) => draft.original !== null);
  const isBackdated = useDraft(isMovedToEarlierDay);
  if (isEditing) return <StoredLocationRow />;
  if (isBackdated) return <ListRow {...ROW} subtitle="Not added to earlier days" />;
  return <CurrentLocationRow />;
}
