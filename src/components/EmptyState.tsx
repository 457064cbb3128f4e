import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Mood } from '../domain/mood';
import { useScreenSize } from '../hooks/useScreenSize';
import { Landscape } from './artwork/Landscape';
import { MoodIcon } from './artwork/MoodIcon';
import { Card } from './Card';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Selects the artwork and its background tint. */
  mood?: Mood;
  /** The action that the user can take. */
  children?: ReactNode;
}

export function EmptyState({ title, message, mood = 4, children }: EmptyStateProps): ReactNode {
  const { isShort } = useScreenSize();
  return (
    <Card>
      <View className={`items-center bg-moodTint${mood} ${isShort ? 'pt-2' : 'pt-4'}`}>
        <MoodIcon mood={mood} size={isShort ? 60 : 104} />
        <Landscape className={isShort ? '-mt-8' : '-mt-6'} />
      </View>
      <View className="gap-1.5 px-4 pb-4 pt-5">
        <Text role="heading" variant="subtitle" className="text-center">
          {title}
        </Text>
        <Text color="textSecondary" className="text-center">
          {message}
        </Text>
        {children && <View className="mt-2.5 gap-2">{children}</View>}
      </View>
    </Card>
  );
}
