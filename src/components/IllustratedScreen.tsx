import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useScreenSize } from '../hooks/useScreenSize';
import type { ColorToken } from '../theme/colors';
import { Landscape } from './artwork/Landscape';
import { NavigationHeader } from './Headers';
import { HeroIcon } from './HeroIcon';
import type { IconName } from './Icon';
import { Screen } from './Screen';
import { Text } from './Text';

interface IllustratedScreenProps {
  title: string;
  skyColor: ColorToken;
  /** An icon name is drawn on a circle. */
  artwork: IconName | ReactElement;
  headline: string;
  message: string;
  footer?: ReactNode;
  children: ReactNode;
}

function Hero({ artwork }: Pick<IllustratedScreenProps, 'artwork'>): ReactNode {
  return (
    <View className="items-center pt-1">
      {typeof artwork === 'string' ? <HeroIcon name={artwork} size="medium" /> : artwork}
      <Landscape className="-mt-7" />
    </View>
  );
}

/** A pushed screen that explains one topic, below a landscape if the height allows. */
export function IllustratedScreen({
  title,
  skyColor,
  artwork,
  headline,
  message,
  footer,
  children,
}: IllustratedScreenProps): ReactNode {
  const { isShort } = useScreenSize();
  return (
    <Screen
      header={<NavigationHeader title={title} />}
      skyColor={skyColor}
      hero={!isShort && <Hero artwork={artwork} />}
      footer={footer}
    >
      <View className="my-1 gap-1.5">
        <Text role="heading" variant="headline">
          {headline}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}
