import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { FileSummary } from '../../components/FileSummary';
import { IllustratedScreen } from '../../components/IllustratedScreen';
import { findMissingRecords } from '../../db/missingRecords';
import { restoreRecords } from '../../db/restore';
import { countRecords, hasRecords, type Backup, type RecordCounts } from '../../domain/backup';
import { useAnalytics } from '../../hooks/useAnalytics';
import { useBusyState } from '../../hooks/useBusyState';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { RecordCountList } from './RecordCountList';
import { useFormatInstant } from './useFormatInstant';

interface RestorePreviewStepProps {
  fileName: string;
  backup: Backup;
  /** Replaces the Restore button if the backup adds nothing. */
  exitButton: ReactNode;
  pickButton: ReactNode;
  onRestore(addedCounts: RecordCounts): void;
}

export function RestorePreviewStep({
  fileName,
  backup,
  exitButton,
  pickButton,
  onRestore,
}: RestorePreviewStepProps): ReactNode {
  const writeDatabase = useDatabaseWrite();
  const analytics = useAnalytics();
  const formatInstant = useFormatInstant();
  const { isBusy, runWhileBusy } = useBusyState();
  const missingCounts = countRecords(useDatabaseQuery(findMissingRecords, backup));
  const hasMissingRecords = hasRecords(missingCounts);

  function restoreBackup(): void {
    let addedCounts = missingCounts;
    const isRestored = writeDatabase((database) => {
      addedCounts = restoreRecords(database, backup);
    }, 'Couldn’t restore, so nothing has changed. Check that your phone has free space.');
    if (!isRestored) return;
    analytics.track('backup_restored');
    onRestore(addedCounts);
  }

  const exitOrRestoreButton = hasMissingRecords ? (
    <Button
      label={isBusy ? 'Restoring…' : 'Restore'}
      isBusy={isBusy}
      onPress={() => runWhileBusy(restoreBackup)}
    />
  ) : (
    exitButton
  );

  return (
    <IllustratedScreen
      title="Restore"
      skyColor="moodTint4"
      artwork={hasMissingRecords ? 'download-outline' : 'checkmark'}
      headline={hasMissingRecords ? 'Ready to restore' : 'Nothing to add'}
      message={
        hasMissingRecords
          ? 'What’s on this phone stays as it is.'
          : 'All of this backup is already here.'
      }
      footer={
        <>
          {exitOrRestoreButton}
          {pickButton}
        </>
      }
    >
      <FileSummary
        icon="archive-outline"
        title={fileName}
        detail={`Made ${formatInstant(backup.createdAt)}`}
      />
      {hasMissingRecords && <RecordCountList title="Will be added" counts={missingCounts} />}
    </IllustratedScreen>
  );
}
