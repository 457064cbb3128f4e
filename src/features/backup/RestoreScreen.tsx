import { useState, type ReactNode } from 'react';

import type { RecordCounts } from '../../domain/backup';
import { useSettings } from '../../hooks/useSettings';
import type { RootScreenProps } from '../../navigation/routes';
import { RestoreFileStep, type PickedBackup } from './RestoreFileStep';
import { RestorePreviewStep } from './RestorePreviewStep';
import { RestoreResultStep } from './RestoreResultStep';

type RestoreStep =
  | { name: 'file' }
  | { name: 'preview'; pickedBackup: PickedBackup }
  | { name: 'result'; addedCounts: RecordCounts };

export function RestoreScreen({ navigation }: RootScreenProps<'Restore'>): ReactNode {
  const { isOnboardingDone } = useSettings();
  const [step, setStep] = useState<RestoreStep>({ name: 'file' });

  function leaveScreen(): void {
    if (isOnboardingDone) navigation.popTo('Tabs');
    // A backup holds no permissions or passcode, so the setup steps still apply.
    else navigation.replace('HealthRequest');
  }

  const exitAction = { label: isOnboardingDone ? 'Done' : 'Continue setup', onPress: leaveScreen };

  switch (step.name) {
    case 'file':
      return (
        <RestoreFileStep onPick={(pickedBackup) => setStep({ name: 'preview', pickedBackup })} />
      );
    case 'preview':
      return (
        <RestorePreviewStep
          {...step.pickedBackup}
          exitAction={exitAction}
          onRestore={(addedCounts) => setStep({ name: 'result', addedCounts })}
          onChooseAnother={() => setStep({ name: 'file' })}
        />
      );
    case 'result':
      return <RestoreResultStep addedCounts={step.addedCounts} exitAction={exitAction} />;
  }
}
