import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Landscape } from '../../components/artwork/Landscape';
import { MoodIcon } from '../../components/artwork/MoodIcon';
import { Sun } from '../../components/artwork/Sun';
import { Text } from '../../components/Text';
import { MOOD_LABELS, type Mood } from '../../domain/mood';
import { useScreenSize } from '../../hooks/useScreenSize';
import { springConfig } from '../../theme/motion';

function SpringIn({ children }: { children: ReactNode }): ReactNode {
  const scale = useSharedValue(0.7);
  useEffect(() => {
    scale.set(withSpring(1, springConfig));
  }, [scale]);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={style}>{children}</Animated.View>;
}

export function MoodSky({ title, mood }: { title: string; mood: Mood | null }): ReactNode {
  const { height, isShort } = useScreenSize();
  const characterSize = Math.round(height * (isShort ? 0.18 : 0.22));
  return (
    <View className="grow">
      <View className="grow items-center justify-center px-5">
        <Text role="heading" variant={isShort ? 'title' : 'display'} className="mb-2 text-center">
          {isShort ? title.replace('\n', ' ') : title}
        </Text>
        <SpringIn key={mood}>
          {mood ? <MoodIcon mood={mood} size={characterSize} /> : <Sun size={characterSize} />}
        </SpringIn>
        {mood ? (
          <Text aria-hidden variant={isShort ? 'title' : 'display'}>
            {MOOD_LABELS[mood]}
          </Text>
        ) : (
          <Text color="textSecondary" className={isShort ? 'py-0.5' : 'py-[7px]'}>
            Pick the closest one.
          </Text>
        )}
      </View>
      <Landscape className={isShort ? '-mt-6' : ''} />
    </View>
  );
}
