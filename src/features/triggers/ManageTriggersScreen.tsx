import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { NavigationHeader, SectionHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { listTriggers } from '../../db/triggers';
import type { Trigger } from '../../domain/trigger';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { AddTriggerField } from './AddTriggerField';
import { TriggerRow } from './TriggerRow';

interface TriggerSectionProps {
  title: string;
  caption?: string;
  triggers: Trigger[];
}

function TriggerSection({ title, caption, triggers }: TriggerSectionProps): ReactNode {
  if (triggers.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {triggers.map((trigger) => (
          <TriggerRow key={trigger.id} trigger={trigger} />
        ))}
      </ListCard>
      {caption && <Footnote>{caption}</Footnote>}
    </>
  );
}

export function ManageTriggersScreen(): ReactNode {
  const triggers = useDatabaseQuery(listTriggers);
  const activeTriggers = triggers.filter(({ isArchived }) => !isArchived);
  const archivedTriggers = triggers.filter(({ isArchived }) => isArchived);
  return (
    <Screen header={<NavigationHeader title="Manage triggers" />}>
      <AddTriggerField activeTriggers={activeTriggers} archivedTriggers={archivedTriggers} />
      {triggers.length === 0 && (
        <EmptyState
          title="No triggers yet"
          message="Add the things that affect your mood, like work, sleep or friends."
        />
      )}
      <TriggerSection title="Your triggers" triggers={activeTriggers} />
      <TriggerSection
        title="Archived"
        caption="Archived triggers stay on past check-ins, and aren’t offered for new ones. Tap the arrow to restore one."
        triggers={archivedTriggers}
      />
    </Screen>
  );
}
