import { useNavigation } from '@react-navigation/native';
import { createStore } from 'zustand';

import { getSettings } from '../../db/settings';
import type { CheckIn } from '../../domain/checkIn';
import type { Mood } from '../../domain/mood';
import { getLocalDate } from '../../domain/recordedTime';
import { dismissToast } from '../../hooks/toasts';
import { useDatabase } from '../../hooks/useDatabase';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useServices } from '../../hooks/useServices';
import { getCurrentTime } from '../../services/clock';
import { createDraft, createEditDraft, type Draft } from './draft';
import type { DraftStore } from './draftStore';
import { useLatestDraft } from './LatestDraftProvider';
import { requestLocation, requestSteps } from './readings';

interface CheckInFlowActions {
  startCheckIn(mood?: Mood): void;
  editCheckIn(checkIn: CheckIn): void;
}

/** Returns the ways into the flow. A draft that is still open is shown, never replaced. */
export function useCheckInFlow(): CheckInFlowActions {
  const navigation = useNavigation();
  const { clock, crypto, health, location } = useServices();
  const database = useDatabase();
  const writeDatabase = useDatabaseWrite();
  const latestDraft = useLatestDraft();

  /** Returns the store of `draft`, or null if another draft is still open. */
  function openFlow(draft: Draft): DraftStore | null {
    const isDraftOpen = latestDraft.getState().draftStore?.getState().status === 'open';
    const draftStore = isDraftOpen ? null : createStore(() => draft);
    if (draftStore) latestDraft.setState({ draftStore });
    // The previous check-in's Undo would reopen a second draft.
    dismissToast();
    navigation.navigate('CheckInFlow');
    return draftStore;
  }

  return {
    startCheckIn(mood) {
      const { isLocationEnabled } = getSettings(database);
      const draftStore = openFlow({
        ...createDraft(crypto.createUuid(), getLocalDate(getCurrentTime(clock))),
        mood: mood ?? null,
        isLocationIncluded: isLocationEnabled,
      });
      if (!draftStore) return;
      requestSteps(draftStore, health, writeDatabase);
      if (isLocationEnabled) requestLocation(draftStore, location, writeDatabase);
    },
    editCheckIn(checkIn) {
      openFlow(createEditDraft(checkIn, getLocalDate(getCurrentTime(clock))));
    },
  };
}
