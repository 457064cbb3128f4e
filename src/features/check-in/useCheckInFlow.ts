import { StackActions, useNavigation } from '@react-navigation/native';
import { createStore } from 'zustand';

import { getSettings } from '../../db/settings';
import { listTriggers } from '../../db/triggers';
import type { CheckIn } from '../../domain/checkIn';
import type { Mood } from '../../domain/mood';
import { dismissToast } from '../../hooks/toasts';
import { useDatabase } from '../../hooks/useDatabase';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useServices } from '../../hooks/useServices';
import { getCurrentTime } from '../../services/clock';
import {
  createDraft,
  createEditDraft,
  hasUnsavedInput,
  type Draft,
  type DraftOpening,
} from './draft';
import type { DraftStore } from './draftStore';
import { useLatestDraft } from './LatestDraftProvider';
import { requestReadings } from './readings';

interface CheckInFlowActions {
  startCheckIn(mood?: Mood): void;
  editCheckIn(checkIn: CheckIn): void;
}

/** Returns the ways into the flow. */
export function useCheckInFlow(): CheckInFlowActions {
  const navigation = useNavigation();
  const services = useServices();
  const database = useDatabase();
  const writeDatabase = useDatabaseWrite();
  const latestDraft = useLatestDraft();

  function getOpening(): DraftOpening {
    const initialTriggerNames = listTriggers(database).map(({ name }) => name);
    return { openedAt: getCurrentTime(services.clock), initialTriggerNames };
  }

  /** Returns the store of `draft`, or null if the flow is open with a draft that must be kept. */
  function openFlow(draft: Draft): DraftStore | null {
    const previousDraft = latestDraft.getState().draftStore?.getState();
    const isFlowOpen = previousDraft?.status === 'open';
    // An untouched edit gives way, or a tapped reminder would lead to overwriting an old check-in.
    if (isFlowOpen && (!previousDraft.original || hasUnsavedInput(previousDraft))) return null;

    const draftStore = createStore(() => draft);
    latestDraft.setState({ draftStore });
    // The previous check-in's Undo would reopen a second draft.
    dismissToast();
    navigation.dispatch(StackActions[isFlowOpen ? 'replace' : 'push']('CheckInFlow'));
    return draftStore;
  }

  return {
    startCheckIn(mood) {
      const draftStore = openFlow({
        ...createDraft(services.crypto.createUuid(), getOpening()),
        mood: mood ?? null,
        isLocationIncluded: getSettings(database).isLocationEnabled,
      });
      if (draftStore) requestReadings(draftStore, services, writeDatabase);
    },
    editCheckIn(checkIn) {
      openFlow(createEditDraft(checkIn, getOpening()));
    },
  };
}
