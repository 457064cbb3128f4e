import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { IllustratedScreen } from '../../components/IllustratedScreen';
import { ListRow } from '../../components/ListRow';
import { ShareButton } from '../../components/ShareButton';
import { countStoredRecords } from '../../db/backupRecords';
import { updateSettings } from '../../db/settings';
import { hasRecords, MAX_BACKUP_SIZE_MB } from '../../domain/backup';
import { showErrorToast } from '../../hooks/toasts';
import { useAnalytics } from '../../hooks/useAnalytics';
import { useDatabase } from '../../hooks/useDatabase';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import type { RootScreenProps } from '../../navigation/routes';
import { getCurrentTime } from '../../services/clock';
import { BackupTooLargeError, createBackupFile } from './backupFile';
import { useFormatInstant } from './useFormatInstant';

function getFailureMessage(error: unknown): string {
  return error instanceof BackupTooLargeError
    ? `Your journal is over the ${MAX_BACKUP_SIZE_MB} MB that a backup can hold. Export can still save your check-ins.`
    : 'Couldn’t back up. Check that your phone has free space, then try again.';
}

function BackupButton({ isEmpty }: { isEmpty: boolean }): ReactNode {
  const { clock, fileTransfer } = useServices();
  const database = useDatabase();
  const writeDatabase = useDatabaseWrite();
  const analytics = useAnalytics();

  async function shareBackup(): Promise<void> {
    const now = getCurrentTime(clock);
    try {
      await fileTransfer.shareFile(createBackupFile(database, now));
    } catch (error) {
      showErrorToast(getFailureMessage(error));
      return;
    }
    analytics.track('backup_created');
    writeDatabase(
      () => updateSettings(database, { lastBackupAt: now.createdAt }),
      'The backup file was made, but its date couldn’t be saved.',
    );
  }

  return (
    <ShareButton
      label="Back up"
      busyLabel="Backing up…"
      emptyLabel="Nothing to back up"
      isEmpty={isEmpty}
      onShare={shareBackup}
    />
  );
}

export function BackupScreen({ navigation }: RootScreenProps<'Backup'>): ReactNode {
  const { formatCount } = useLocale();
  const formatInstant = useFormatInstant();
  const { lastBackupAt } = useSettings();
  const counts = useDatabaseQuery(countStoredRecords);
  return (
    <IllustratedScreen
      title="Back up and restore"
      skyColor="moodTint4"
      artwork="archive-outline"
      headline="Keep a copy safe"
      message="Your journal lives only on this phone. A backup file brings it back if you change phones or forget your passcode."
      footer={
        <>
          <BackupButton isEmpty={!hasRecords(counts)} />
          <Button
            label="Restore from a backup"
            variant="plain"
            onPress={() => navigation.navigate('Restore')}
          />
        </>
      }
    >
      <Banner
        icon="lock-open-outline"
        text="Anyone with the file can read it, even without your passcode. Store it privately."
      />
      <ListCard>
        <ListRow
          icon="book-outline"
          title={formatCount(counts.checkIns, 'check-in')}
          subtitle="Plus your triggers, checklist, reminders and own resources."
        />
        <ListRow
          icon="time-outline"
          title={lastBackupAt ? 'Last backup file made' : 'No backup file made yet'}
          subtitle={lastBackupAt ? formatInstant(lastBackupAt) : undefined}
        />
      </ListCard>
    </IllustratedScreen>
  );
}
