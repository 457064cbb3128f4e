import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AddField } from '../../components/AddField';
import { MoodBadge } from '../../components/artwork/MoodIcon';
import { Chip, ChipGroup } from '../../components/Chip';
import { Text } from '../../components/Text';
import { getTriggerNameError } from '../../domain/trigger';
import { useScreenSize } from '../../hooks/useScreenSize';
import { hasNewTriggerName } from './draft';
import { useDraft, useDraftStore } from './draftStore';
import { StepScreen } from './StepScreen';
import { useTriggerChoices, type TriggerChoice } from './useTriggerChoices';

function NewTriggerField({ onAdd }: { onAdd(name: string): boolean }): ReactNode {
  const draftStore = useDraftStore();
  const name = useDraft((draft) => draft.newTriggerName);
  const hasName = useDraft(hasNewTriggerName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const error = getTriggerNameError(name);

  function changeName(newTriggerName: string): void {
    setIsSubmitted(false);
    draftStore.setState({ newTriggerName });
  }

  return (
    <AddField
      label="Add trigger"
      value={name}
      error={hasName || isSubmitted ? error : null}
      onChangeText={changeName}
      onAdd={() => {
        setIsSubmitted(true);
        if (!error && onAdd(name)) changeName('');
      }}
    />
  );
}

export function TriggerStep(): ReactNode {
  const draftStore = useDraftStore();
  const mood = useDraft((draft) => draft.mood);
  const selectedIds = useDraft((draft) => draft.triggerIds);
  const { isShort } = useScreenSize();
  const { choices, addTrigger } = useTriggerChoices();

  function toggleChoice({ name, trigger }: TriggerChoice): void {
    if (!trigger) {
      addTrigger(name);
    } else if (selectedIds.includes(trigger.id)) {
      draftStore.setState({ triggerIds: selectedIds.filter((id) => id !== trigger.id) });
    } else {
      draftStore.setState({ triggerIds: [...selectedIds, trigger.id] });
    }
  }

  return (
    <StepScreen>
      {mood && !isShort && <MoodBadge mood={mood} size={64} />}
      <View className="mb-1 gap-1">
        <Text role="heading" variant={isShort ? 'headline' : 'display'}>
          {'What’s affecting\nyour mood?'}
        </Text>
        <Text color="textSecondary">Pick any triggers, or none.</Text>
      </View>
      <ChipGroup>
        {choices.map((choice) => (
          <Chip
            key={choice.key}
            label={choice.name}
            isSelected={choice.trigger ? selectedIds.includes(choice.trigger.id) : undefined}
            onPress={() => toggleChoice(choice)}
          />
        ))}
      </ChipGroup>
      <View className="mt-1">
        <NewTriggerField onAdd={addTrigger} />
      </View>
    </StepScreen>
  );
}
