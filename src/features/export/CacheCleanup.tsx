import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useServices } from '../../hooks/useServices';

/** Deletes expired exports, backups and picked copies at launch and on each foreground. */
export function CacheCleanup(): null {
  const { fileTransfer } = useServices();
  useForegroundEffect(() => {
    try {
      fileTransfer.deleteExpiredFiles();
    } catch {
      // The user cannot act on this failure, and the next foreground retries.
    }
  });
  return null;
}
