import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Landscape } from '../../components/artwork/Landscape';
import { MoodIcon } from '../../components/artwork/MoodIcon';
import { Text } from '../../components/Text';
import type { Mood } from '../../domain/mood';
import { useScreenSize } from '../../hooks/useScreenSize';

interface MoodHeroProps {
  mood: Mood;
  title: string;
  subtitle: string;
}

/** A Screen's hero: a title beside the character of `mood`, over the landscape. */
export function MoodHero({ mood, title, subtitle }: MoodHeroProps): ReactNode {
  return (
    // Focusable, so that a keyboard can scroll a screen that has no other control in its content.
    <View tabIndex={0}>
      <View className="flex-row items-center gap-2 pl-6 pr-[7%]">
        <View className="flex-1 pb-6 pt-3">
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text color="textSecondary">{subtitle}</Text>
        </View>
        <MoodIcon mood={mood} size={useScreenSize().isShort ? 80 : 108} />
      </View>
      <Landscape className="-mt-10" />
    </View>
  );
}
