import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { DiscardGuard } from '../../components/DiscardGuard';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useServices } from '../../hooks/useServices';
import { getCurrentTime } from '../../services/clock';
import { areReadingsOutdated, hasUnsavedInput } from './draft';
import { DraftStoreContext, useDraft, useDraftStore } from './draftStore';
import { useLatestDraft } from './LatestDraftProvider';
import { requestReadings } from './readings';

/** Closes the flow once its draft is saved or discarded, and asks before input is discarded. */
function FlowExit(): ReactNode {
  const navigation = useNavigation();
  const draftStore = useDraftStore();
  const status = useDraft((draft) => draft.status);
  const isEditing = useDraft((draft) => draft.original !== null);

  useEffect(() => {
    if (status === 'open') return;
    // Closing first uncovers an editor below, which may ask before it is discarded.
    navigation.goBack();
    if (status === 'saved' && !isEditing)
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  }, [isEditing, navigation, status]);

  return (
    <DiscardGuard
      isActive={status === 'open'}
      title={isEditing ? 'Discard changes?' : 'Discard this check-in?'}
      hasUnsavedInput={() => hasUnsavedInput(draftStore.getState())}
      onDiscard={() => draftStore.setState({ status: 'discarded' })}
    />
  );
}

/** Reads steps and location again when the user returns to a draft that was left open. */
function ReadingRefresh(): null {
  const services = useServices();
  const writeDatabase = useDatabaseWrite();
  const draftStore = useDraftStore();
  useForegroundEffect(() => {
    const now = getCurrentTime(services.clock);
    if (!areReadingsOutdated(draftStore.getState(), now)) return;
    draftStore.setState({ openedAt: now, steps: null, location: null });
    requestReadings(draftStore, services, writeDatabase);
  });
  return null;
}

/** Gives the steps in `children` the draft that was the latest when the flow opened. */
export function CheckInFlow({ children }: PropsWithChildren): ReactNode {
  const latestDraft = useLatestDraft();
  const [draftStore] = useState(() => latestDraft.getState().draftStore);
  return (
    <DraftStoreContext value={draftStore}>
      {children}
      <ReadingRefresh />
      <FlowExit />
    </DraftStoreContext>
  );
}
