import { deleteUserResource } from '../../db/resources';
import { showSuccessToast } from '../../hooks/toasts';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';

interface ResourceDeletion {
  question: string;
  message: string;
  /** Returns false on failure. */
  onDelete(): boolean;
}

/** Returns the confirmation texts and the action that the list and the editor share. */
export function useResourceDeletion(resourceId: string): ResourceDeletion {
  const writeDatabase = useDatabaseWrite();
  return {
    question: 'Delete this resource?',
    message: 'It will be removed from your resources.',
    onDelete() {
      const isDeleted = writeDatabase(
        (database) => deleteUserResource(database, resourceId),
        'Couldn’t delete that resource. Please try again.',
      );
      if (isDeleted) showSuccessToast('Resource deleted');
      return isDeleted;
    },
  };
}
