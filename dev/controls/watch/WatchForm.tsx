import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { MoodBadge } from '../../../src/components/artwork/MoodIcon';
import { Text } from '../../../src/components/Text';
import { Touchable } from '../../../src/components/Touchable';
import { MOOD_LABELS, MOODS, type Mood } from '../../../src/domain/mood';
import type { WatchContext } from '../../../src/features/watch/messages';
import { WatchButton } from './WatchButton';

interface OptionProps {
  isSelected: boolean;
  onPress(): void;
}

function MoodButton({ mood, isSelected, onPress }: OptionProps & { mood: Mood }): ReactNode {
  return (
    <Touchable
      role="radio"
      label={MOOD_LABELS[mood]}
      aria-checked={isSelected}
      onPress={onPress}
      className={`rounded-full p-0.5 ${isSelected ? `bg-mood${mood}` : ''}`}
    >
      <MoodBadge mood={mood} size={52} />
    </Touchable>
  );
}

function TriggerChip({ name, isSelected, onPress }: OptionProps & { name: string }): ReactNode {
  return (
    <Touchable
      role="checkbox"
      label={name}
      aria-checked={isSelected}
      onPress={onPress}
      className={`h-11 w-21 justify-center rounded-full border px-1.5 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
    >
      <Text
        variant="caption"
        color={isSelected ? 'primaryForeground' : 'text'}
        numberOfLines={2}
        className="text-center"
      >
        {name}
      </Text>
    </Touchable>
  );
}

interface WatchFormProps extends WatchContext {
  pendingCount: number;
  onSave(mood: Mood, triggerIds: string[]): void;
}

/** Follows CheckInForm.swift in targets/watch. */
export function WatchForm({ triggers, pendingCount, onSave }: WatchFormProps): ReactNode {
  const [selectedMood, setSelectedMood] = useState<Mood | null>(null);
  const [isSelectedById, setIsSelectedById] = useState<Record<string, boolean>>({});
  const triggerIds = triggers.map(({ id }) => id).filter((id) => isSelectedById[id]);

  return (
    <ScrollView showsVerticalScrollIndicator={false} contentContainerClassName="gap-1.5 px-3 py-6">
      <Text variant="subtitle" className="text-center">
        How are you?
      </Text>
      <View
        role="radiogroup"
        aria-label="Mood"
        className="flex-row flex-wrap justify-center gap-0.5"
      >
        {MOODS.map((mood) => (
          <MoodButton
            key={mood}
            mood={mood}
            isSelected={mood === selectedMood}
            onPress={() => setSelectedMood(mood)}
          />
        ))}
      </View>
      <Text
        variant="smallStrong"
        color={selectedMood ? 'text' : 'textSecondary'}
        className="text-center"
      >
        {selectedMood ? MOOD_LABELS[selectedMood] : 'Choose a mood'}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {triggers.map(({ id, name }) => (
          <TriggerChip
            key={id}
            name={name}
            isSelected={triggerIds.includes(id)}
            onPress={() => setIsSelectedById({ ...isSelectedById, [id]: !isSelectedById[id] })}
          />
        ))}
      </View>
      <WatchButton
        label="Save"
        isDisabled={!selectedMood}
        onPress={() => selectedMood && onSave(selectedMood, triggerIds)}
      />
      {pendingCount > 0 && (
        <Text variant="caption" color="textSecondary" className="text-center">
          Will sync: {pendingCount}
        </Text>
      )}
    </ScrollView>
  );
}
