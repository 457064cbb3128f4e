import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import type { Backup, RecordCounts } from '../../domain/backup';
import { useBusyState } from '../../hooks/useBusyState';
import { useEditorInput } from '../../hooks/useEditorInput';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import type { RootScreenProps } from '../../navigation/routes';
import type { FileTransfer } from '../../services/fileTransfer';
import { readBackup } from './readBackup';
import { RestoreFileStep } from './RestoreFileStep';
import { RestorePreviewStep } from './RestorePreviewStep';
import { RestoreResultStep } from './RestoreResultStep';
import { InvalidBackupError } from './validateBackup';

type RestoreStep =
  | { name: 'file'; errorMessage: string | null }
  | { name: 'preview'; fileName: string; backup: Backup }
  | { name: 'result'; addedCounts: RecordCounts };

const READ_FAILURE_MESSAGE = 'Couldn’t open the file. Save it to this phone, then try again.';

/** Resolves to the step that the picked file leads to, or to null if the user cancels. */
async function pickBackup(fileTransfer: FileTransfer): Promise<RestoreStep | null> {
  try {
    return await fileTransfer.pickFile<RestoreStep>(async (file) => ({
      name: 'preview',
      fileName: file.name,
      backup: await readBackup(file),
    }));
  } catch (error) {
    const errorMessage = error instanceof InvalidBackupError ? error.message : READ_FAILURE_MESSAGE;
    return { name: 'file', errorMessage };
  }
}

export function RestoreScreen({ navigation }: RootScreenProps<'Restore'>): ReactNode {
  const { fileTransfer } = useServices();
  const { isOnboardingDone } = useSettings();
  const { isBusy, runWhileBusy } = useBusyState();
  const [step, setStep] = useState<RestoreStep>({ name: 'file', errorMessage: null });
  // Time in Android's picker counts as background, so the result can arrive while the app is locked.
  const [pickResult, setPickResult] = useEditorInput<Promise<RestoreStep | null> | null>(null);
  useEffect(() => {
    pickResult?.then((nextStep) => nextStep && setStep(nextStep));
  }, [pickResult]);

  async function chooseFile(): Promise<void> {
    const result = pickBackup(fileTransfer);
    setPickResult(result);
    if ((await result) === null) setPickResult(null);
  }

  function showResult(addedCounts: RecordCounts): void {
    setPickResult(null);
    setStep({ name: 'result', addedCounts });
  }

  const isFirstStep = step.name === 'file';
  const pickLabel = isFirstStep ? 'Choose a backup file' : 'Choose another file';
  const pickButton = (
    <Button
      label={isBusy ? 'Checking the file…' : pickLabel}
      variant={isFirstStep ? 'primary' : 'plain'}
      isBusy={isBusy}
      onPress={() => runWhileBusy(chooseFile)}
    />
  );
  // A backup holds no permissions or passcode, so onboarding's setup steps still apply.
  const exitButton = isOnboardingDone ? (
    <Button label="Done" onPress={() => navigation.popTo('Tabs')} />
  ) : (
    <Button label="Continue setup" onPress={() => navigation.replace('HealthRequest')} />
  );

  switch (step.name) {
    case 'file':
      return <RestoreFileStep errorMessage={step.errorMessage} pickButton={pickButton} />;
    case 'preview':
      return (
        <RestorePreviewStep
          fileName={step.fileName}
          backup={step.backup}
          exitButton={exitButton}
          pickButton={pickButton}
          onRestore={showResult}
        />
      );
    case 'result':
      return <RestoreResultStep addedCounts={step.addedCounts} exitButton={exitButton} />;
  }
}
