import { compactDatabase, deleteAllData } from '../../db/deleteAllData';
import { showErrorToast, showSuccessToast } from '../../hooks/toasts';
import { useDatabase } from '../../hooks/useDatabase';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useServices } from '../../hooks/useServices';
import { useLatestDraft } from '../check-in/LatestDraftProvider';

/** Runs every step, even after a failure, and resolves to the keys of those that failed. */
async function runCleanupSteps(steps: Record<string, () => unknown>): Promise<string[]> {
  const failedKeys: string[] = [];
  for (const [key, runStep] of Object.entries(steps)) {
    try {
      await runStep();
    } catch {
      failedKeys.push(key);
    }
  }
  return failedKeys;
}

/**
 * Returns the function that erases everything, after which the navigator shows onboarding. It
 * resolves to false if the database refused, in which case nothing has changed.
 */
export function useDeleteAllData(): () => Promise<boolean> {
  const { clock, fileTransfer, notifier, passcodeStore } = useServices();
  const database = useDatabase();
  const writeDatabase = useDatabaseWrite();
  const latestDraft = useLatestDraft();

  return async () => {
    const isDeleted = writeDatabase(
      () => deleteAllData(database, clock.getNow().toISOString()),
      'Couldn’t delete your data. Nothing has been changed.',
    );
    if (!isDeleted) return false;

    latestDraft.setState({ draftStore: null });
    const leftovers = await runCleanupSteps({
      'the journal’s leftover space': () => compactDatabase(database),
      'temporary copies of exports': () => fileTransfer.deleteAllFiles(),
      'the old passcode': () => passcodeStore.deleteHash(),
      reminders: () => notifier.cancelAll(),
    });
    if (leftovers.length === 0) showSuccessToast('All data deleted');
    else
      showErrorToast(`Journal deleted, but your phone couldn’t clear ${leftovers.join(' or ')}.`);
    return true;
  };
}
