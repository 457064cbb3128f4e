import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { NavigationHeader } from '../../components/Headers';
import { IllustratedScreen } from '../../components/IllustratedScreen';
import { ListRow } from '../../components/ListRow';
import { useBusyState } from '../../hooks/useBusyState';
import { useSettings } from '../../hooks/useSettings';
import type { RootScreenProps } from '../../navigation/routes';
import { CurrentPasscodePrompt } from '../lock/CurrentPasscodePrompt';
import { useDeleteAllData } from '../lock/useDeleteAllData';

const TITLE = 'Delete all data';

export function DeleteAllDataScreen({ navigation }: RootScreenProps<'DeleteAllData'>): ReactNode {
  const { isLockEnabled } = useSettings();
  const deleteAllData = useDeleteAllData();
  const { isBusy, runWhileBusy } = useBusyState();
  const [step, setStep] = useState<'explaining' | 'confirming' | 'verifying'>('explaining');

  function runDeletion(): Promise<void> {
    return runWhileBusy(deleteAllData);
  }

  function confirmDeletion(): void {
    setStep(isLockEnabled ? 'verifying' : 'explaining');
    if (!isLockEnabled) runDeletion();
  }

  if (step === 'verifying') {
    return (
      <CurrentPasscodePrompt
        header={<NavigationHeader title={TITLE} />}
        title="Enter your passcode"
        hint="Everything is deleted after the last digit."
        onVerified={runDeletion}
      />
    );
  }
  return (
    <IllustratedScreen
      title={TITLE}
      skyColor="moodTint3"
      artwork="trash-outline"
      headline="Start again from nothing"
      message="This erases your check-ins, triggers, checklist, reminders, your own resources and your passcode from this phone. Files you have already shared stay where you sent them."
      footer={
        <Button
          label={TITLE}
          variant="danger"
          isBusy={isBusy}
          onPress={() => setStep('confirming')}
        />
      }
    >
      <ListCard>
        <ListRow
          icon="archive-outline"
          title="Back up first"
          subtitle="A backup file is the only way back."
          isTitleStrong
          onPress={() => navigation.navigate('Backup')}
        />
      </ListCard>
      {step === 'confirming' && (
        <ConfirmationSheet
          title="Delete everything?"
          message="Your whole journal will be erased from this phone. This can’t be undone."
          confirmLabel="Delete everything"
          onConfirm={confirmDeletion}
          onCancel={() => setStep('explaining')}
        />
      )}
    </IllustratedScreen>
  );
}
