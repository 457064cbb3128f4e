import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NavigationHeader, SectionHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import type { RecordCounts } from '../../domain/backup';
import { RecordCountList } from './RecordCountList';

interface RestoreResultStepProps {
  addedCounts: RecordCounts;
  exitAction: { label: string; onPress(): void };
}

export function RestoreResultStep({ addedCounts, exitAction }: RestoreResultStepProps): ReactNode {
  return (
    <Screen header={<NavigationHeader title="Restore" />} footer={<Button {...exitAction} />}>
      <EmptyState
        mood={5}
        title="Your journal is back"
        message="Everything in the backup is here."
      />
      {addedCounts.reminders > 0 && (
        <Banner
          icon="notifications-off-outline"
          text="Restored reminders are switched off. Turn on the ones you want in Settings and Self-Care."
        />
      )}
      <SectionHeader title="Added" />
      <RecordCountList counts={addedCounts} />
    </Screen>
  );
}
