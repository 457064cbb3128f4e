import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListCard } from '../../../components/Card';
import { ChipGroup } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import type { StoredCheckIn } from '../../../domain/checkIn';
import { MISSING_VALUE } from '../StatTile';

function MissingField({ title }: { title: string }): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}, not recorded`}
      className="flex-row items-center justify-between py-3"
    >
      <Text variant="label" color="textSecondary">
        {title}
      </Text>
      <Text variant="subtitle">{MISSING_VALUE}</Text>
    </View>
  );
}

function TriggerTags({ names }: { names: string[] }): ReactNode {
  return (
    <View accessible role="group" aria-label={`Triggers, ${names.join(', ')}`}>
      <ChipGroup>
        {names.map((name) => (
          <View key={name} className="max-w-full rounded-control bg-primaryTint px-3 py-1.5">
            <Text variant="smallStrong" color="primary">
              {name}
            </Text>
          </View>
        ))}
      </ChipGroup>
    </View>
  );
}

function NoteText({ note }: { note: string }): ReactNode {
  return (
    <View accessible className="gap-1 py-4">
      <Text variant="label" color="textSecondary">
        Note
      </Text>
      <Text selectable variant="subtitle">
        {note}
      </Text>
    </View>
  );
}

export function TriggersAndNote({ checkIn }: { checkIn: StoredCheckIn }): ReactNode {
  const { triggerNames, note } = checkIn;
  const hasTriggers = triggerNames.length > 0;
  return (
    <>
      {hasTriggers && <TriggerTags names={triggerNames} />}
      <ListCard>
        {!hasTriggers && <MissingField title="Triggers" />}
        {note === '' ? <MissingField title="Note" /> : <NoteText note={note} />}
      </ListCard>
    </>
  );
}
