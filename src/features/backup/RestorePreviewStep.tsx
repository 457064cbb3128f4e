import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { FileSummary } from '../../components/FileSummary';
import { NavigationHeader, SectionHeader } from '../../components/Headers';
import { PageIntro } from '../../components/PageIntro';
import { Screen } from '../../components/Screen';
import { findMissingRecords } from '../../db/missingRecords';
import { restoreRecords } from '../../db/restore';
import { countRecords, hasRecords, type RecordCounts } from '../../domain/backup';
import { useAnalytics } from '../../hooks/useAnalytics';
import { useBusyState } from '../../hooks/useBusyState';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { RecordCountList } from './RecordCountList';
import type { PickedBackup } from './RestoreFileStep';
import { useFormatInstant } from './useFormatInstant';

interface RestorePreviewStepProps extends PickedBackup {
  /** Replaces the Restore button if the backup adds nothing. */
  exitAction: { label: string; onPress(): void };
  onRestore(addedCounts: RecordCounts): void;
  onChooseAnother(): void;
}

export function RestorePreviewStep({
  fileName,
  backup,
  exitAction,
  onRestore,
  onChooseAnother,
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

  return (
    <Screen
      header={<NavigationHeader title="Restore" />}
      footer={
        <>
          {hasMissingRecords ? (
            <Button
              label={isBusy ? 'Restoring…' : 'Restore'}
              isBusy={isBusy}
              onPress={() => runWhileBusy(restoreBackup)}
            />
          ) : (
            <Button {...exitAction} />
          )}
          <Button label="Choose another file" variant="plain" onPress={onChooseAnother} />
        </>
      }
    >
      {hasMissingRecords ? (
        <PageIntro
          title="Ready to restore"
          message="What’s already on this phone stays as it is."
        />
      ) : (
        <PageIntro
          title="Nothing to add"
          message="Everything in this backup is already on this phone."
        />
      )}
      <FileSummary
        icon="archive-outline"
        title={fileName}
        detail={`Made ${formatInstant(backup.createdAt)}`}
      />
      {hasMissingRecords && (
        <>
          <SectionHeader title="Will be added" />
          <RecordCountList counts={missingCounts} />
        </>
      )}
    </Screen>
  );
}
