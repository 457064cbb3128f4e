import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { IllustratedScreen } from '../../components/IllustratedScreen';
import { ListRow } from '../../components/ListRow';
import type { Backup } from '../../domain/backup';
import { useBusyState } from '../../hooks/useBusyState';
import { useServices } from '../../hooks/useServices';
import { readBackup } from './readBackup';
import { InvalidBackupError } from './validateBackup';

export interface PickedBackup {
  fileName: string;
  backup: Backup;
}

const READ_FAILURE_MESSAGE = 'Couldn’t open the file. Save it to this phone, then try again.';

const INTRODUCTION_CONTENT = {
  skyColor: 'moodTint4',
  artwork: 'download-outline',
  headline: 'Bring your journal back',
  message: 'Choose a backup file that Clearing made, on this phone or another.',
} as const;

const FAILURE_CONTENT = {
  skyColor: 'moodTint3',
  artwork: 'document-outline',
  headline: 'That file didn’t work',
  message: 'Nothing on this phone has changed.',
} as const;

export function RestoreFileStep({ onPick }: { onPick(picked: PickedBackup): void }): ReactNode {
  const { fileTransfer } = useServices();
  const { isBusy, runWhileBusy } = useBusyState();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function pickBackup(): Promise<void> {
    setErrorMessage(null);
    try {
      const pickedBackup = await fileTransfer.pickFile(async (file) => ({
        fileName: file.name,
        backup: await readBackup(file),
      }));
      if (pickedBackup) onPick(pickedBackup);
    } catch (error) {
      setErrorMessage(error instanceof InvalidBackupError ? error.message : READ_FAILURE_MESSAGE);
    }
  }

  return (
    <IllustratedScreen
      title="Restore"
      {...(errorMessage ? FAILURE_CONTENT : INTRODUCTION_CONTENT)}
      footer={
        <Button
          label={isBusy ? 'Checking the file…' : 'Choose a backup file'}
          icon="folder-open-outline"
          isBusy={isBusy}
          onPress={() => runWhileBusy(pickBackup)}
        />
      }
    >
      {errorMessage ? (
        <View accessible role="alert" aria-live="assertive">
          <Banner tone="danger" icon="alert-circle" text={errorMessage} />
        </View>
      ) : (
        <ListCard>
          <ListRow
            icon="document-outline"
            title="Look for clearing-backup"
            subtitle="Its name ends in the date and .json."
          />
          <ListRow
            icon="eye-outline"
            title="You see what’s in it first"
            subtitle="Nothing is added until you say so."
          />
          <ListRow
            icon="shield-checkmark-outline"
            title="It only adds what’s missing"
            subtitle="What’s on this phone is never changed or deleted."
          />
        </ListCard>
      )}
    </IllustratedScreen>
  );
}
