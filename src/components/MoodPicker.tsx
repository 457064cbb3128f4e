import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MOOD_LABELS, MOODS, type Mood } from '../domain/mood';
import { useScreenSize } from '../hooks/useScreenSize';
import { useServices } from '../hooks/useServices';
import { useColors } from '../theme/colors';
import { MoodBadge } from './artwork/MoodIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MoodPickerProps {
  label: string;
  /** When given, the moods are radio buttons; otherwise each is a plain button. */
  selectedMood?: Mood | null;
  onSelect(mood: Mood): void;
}

export function MoodPicker({ label, selectedMood, onSelect }: MoodPickerProps): ReactNode {
  const { haptics } = useServices();
  const colors = useColors();
  const isRadioGroup = selectedMood !== undefined;
  const { isNarrow } = useScreenSize();
  const badgeSize = (isRadioGroup ? 58 : 52) - (isNarrow ? 12 : 0);
  return (
    <View
      role={isRadioGroup ? 'radiogroup' : 'group'}
      aria-label={label}
      className="flex-row flex-wrap justify-center gap-y-2"
    >
      {MOODS.map((mood) => {
        const isSelected = mood === selectedMood;
        return (
          <Touchable
            key={mood}
            role={isRadioGroup ? 'radio' : 'button'}
            label={MOOD_LABELS[mood]}
            aria-checked={isRadioGroup ? isSelected : undefined}
            onPress={() => {
              haptics.playPattern('light');
              onSelect(mood);
            }}
            className="grow items-center gap-0.5"
          >
            <View
              className="rounded-full border-2 p-0.5"
              style={{ borderColor: isSelected ? colors[`mood${mood}`] : 'transparent' }}
            >
              <MoodBadge mood={mood} size={badgeSize} />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'text' : 'textSecondary'}
              className="px-1"
            >
              {MOOD_LABELS[mood]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
