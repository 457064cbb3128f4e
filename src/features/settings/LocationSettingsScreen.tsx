import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { IllustratedScreen } from '../../components/IllustratedScreen';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import type { PermissionStatus } from '../../services/permission';
import { STATUS_ROWS } from './statusRows';

const EXPLANATIONS: Record<PermissionStatus | 'unknown', string> = {
  undetermined: 'Check-ins are saved without a place.',
  granted: 'Read only while you check in.',
  denied: 'Check-ins are saved without a place. You can allow it in your phone’s settings.',
  unknown: 'Your phone hasn’t said whether location is allowed.',
};

export function LocationSettingsScreen(): ReactNode {
  const { status, requestPermission } = usePermission(useServices().location);
  const { isLocationEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const openSystemSettings = useOpenSystemSettings();

  async function enableLocation(): Promise<void> {
    if ((await requestPermission()) !== 'granted') return;
    updateSettings({ isLocationEnabled: true });
  }

  return (
    <IllustratedScreen
      title="Location"
      skyColor="moodTint2"
      artwork="location-outline"
      headline="Your area, not your address"
      message="Your location is rounded to about a kilometer. To name the place, your phone sends that spot to its own map service, from Apple or Google, without your mood."
      footer={
        status &&
        (status === 'undetermined' ? (
          <Button label="Add my location" onPress={enableLocation} />
        ) : (
          <Button label="Open phone settings" variant="secondary" onPress={openSystemSettings} />
        ))
      }
    >
      {status && (
        <ListCard>
          <ListRow {...STATUS_ROWS[status]} subtitle={EXPLANATIONS[status]} isTitleStrong />
          {status === 'granted' && (
            <SwitchRow
              icon="map-outline"
              title="Add to check-ins"
              subtitle="While off, your location isn’t read."
              isTitleStrong
              isOn={isLocationEnabled}
              onChange={(isOn) => updateSettings({ isLocationEnabled: isOn })}
            />
          )}
        </ListCard>
      )}
    </IllustratedScreen>
  );
}
