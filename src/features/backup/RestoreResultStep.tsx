import type { ReactNode } from 'react';

import { MoodIcon } from '../../components/artwork/MoodIcon';
import { Banner } from '../../components/Banner';
import { IllustratedScreen } from '../../components/IllustratedScreen';
import type { RecordCounts } from '../../domain/backup';
import { RecordCountList } from './RecordCountList';

interface RestoreResultStepProps {
  addedCounts: RecordCounts;
  exitButton: ReactNode;
}

export function RestoreResultStep({ addedCounts, exitButton }: RestoreResultStepProps): ReactNode {
  return (
    <IllustratedScreen
      title="Restore"
      skyColor="moodTint5"
      artwork={<MoodIcon mood={5} size={88} />}
      headline="Your journal is back"
      message="All of the backup is here now."
      footer={exitButton}
    >
      {addedCounts.reminders > 0 && (
        <Banner
          icon="notifications-off-outline"
          text="Restored reminders are switched off. Turn them on in Settings, or in each task."
        />
      )}
      <RecordCountList title="Added" counts={addedCounts} />
    </IllustratedScreen>
  );
}
