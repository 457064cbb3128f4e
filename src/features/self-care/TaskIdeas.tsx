import type { ReactNode } from 'react';

import { Chip, ChipGroup } from '../../components/Chip';
import { SectionHeader } from '../../components/Headers';
import type { SelfCareTask } from '../../domain/task';
import { foldText } from '../../domain/text';

const SHOWN_IDEA_COUNT = 4;

const IDEAS = [
  'Slow breathing',
  'Stretch',
  'A warm shower',
  'A favorite song',
  'Drink a glass of water',
  'Ten minutes outside',
  'Message a friend',
];

interface TaskIdeasProps {
  tasks: SelfCareTask[];
  onAdd(title: string): void;
}

/** Offers a few ideas that are not on the list yet. */
export function TaskIdeas({ tasks, onAdd }: TaskIdeasProps): ReactNode {
  const titles = tasks.map((task) => foldText(task.title));
  const ideas = IDEAS.filter((idea) => !titles.includes(foldText(idea))).slice(0, SHOWN_IDEA_COUNT);
  if (ideas.length === 0) return null;
  return (
    <>
      <SectionHeader title="Ideas to add" />
      <ChipGroup>
        {ideas.map((idea) => (
          <Chip key={idea} label={idea} onPress={() => onAdd(idea)} />
        ))}
      </ChipGroup>
    </>
  );
}
