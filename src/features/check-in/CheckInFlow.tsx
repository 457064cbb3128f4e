import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { DiscardGuard } from '../../components/DiscardGuard';
import { hasUnsavedInput } from './draft';
import { DraftStoreContext, useDraft, useDraftStore } from './draftStore';
import { useLatestDraft } from './LatestDraftProvider';

/** Closes the flow after Save, and asks before unsaved input is discarded. */
function FlowExit(): ReactNode {
  const navigation = useNavigation();
  const draftStore = useDraftStore();
  const status = useDraft((draft) => draft.status);
  const isEditing = useDraft((draft) => draft.original !== null);

  useEffect(() => {
    if (status !== 'saved') return;
    // Closing first uncovers an editor below, which may ask before it is discarded.
    navigation.goBack();
    if (!isEditing) navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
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

/** Gives the steps in `children` the draft that was the latest when the flow opened. */
export function CheckInFlow({ children }: PropsWithChildren): ReactNode {
  const latestDraft = useLatestDraft();
  const [draftStore] = useState(() => latestDraft.getState().draftStore);
  return (
    <DraftStoreContext value={draftStore}>
      {children}
      <FlowExit />
    </DraftStoreContext>
  );
}
