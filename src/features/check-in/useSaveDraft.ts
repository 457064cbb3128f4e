import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';

import { deleteCheckIn } from '../../db/checkIns';
import { isLowMood } from '../../domain/mood';
import { getLocalDate } from '../../domain/recordedTime';
import { showErrorToast, showSuccessToast } from '../../hooks/toasts';
import { useAnalytics } from '../../hooks/useAnalytics';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useServices } from '../../hooks/useServices';
import { getCurrentTime } from '../../services/clock';
import { getDraftError } from './draft';
import { useDraftStore } from './draftStore';
import { storeDraft } from './storeDraft';

const SAVE_ERROR = 'Couldn’t save. Your check-in is still here, so please try again.';

export function useSaveDraft(): () => void {
  // The container, because Undo runs after the flow's own screens have unmounted.
  const rootNavigation = use(NavigationContainerRefContext);
  const { clock, crypto, haptics } = useServices();
  const analytics = useAnalytics();
  const writeDatabase = useDatabaseWrite();
  const draftStore = useDraftStore();

  function undoSave(): void {
    const { id } = draftStore.getState();
    const errorMessage = 'Couldn’t undo. Your check-in is still saved.';
    if (!writeDatabase((database) => deleteCheckIn(database, id), errorMessage)) return;
    draftStore.setState({ status: 'open', step: 'MoodStep', supportOfferDate: null });
    rootNavigation?.navigate('CheckInFlow');
  }

  return function saveDraft(): void {
    const draft = draftStore.getState();
    const { mood } = draft;
    // The status makes a second, quick tap on Save do nothing.
    if (mood === null || draft.status !== 'open') return;
    const validationError = getDraftError(draft);
    if (validationError) return showErrorToast(validationError);

    const now = getCurrentTime(clock);
    const options = { mood, now, newTriggerId: crypto.createUuid() };
    if (!writeDatabase((database) => storeDraft(database, draft, options), SAVE_ERROR)) return;
    haptics.playPattern('success');

    if (draft.original) {
      draftStore.setState({ status: 'saved' });
      showSuccessToast('Check-in updated');
      return;
    }
    const supportOfferDate = isLowMood(mood) ? getLocalDate(draft.time ?? now) : null;
    draftStore.setState({ status: 'saved', supportOfferDate });
    showSuccessToast('Check-in saved', { label: 'Undo', onPress: undoSave });
    analytics.track('check_in_saved');
  };
}
