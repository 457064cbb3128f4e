import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Landscape } from '../../components/artwork/Landscape';
import { BackButton, HeaderBar } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { StepIndicator } from '../../components/StepIndicator';
import { Text } from '../../components/Text';
import { useScreenSize } from '../../hooks/useScreenSize';
import type { ColorToken } from '../../theme/colors';

const SETUP_STEP_COUNT = 3;

interface OnboardingScreenProps {
  /** The position among the optional steps. The privacy note has none. */
  stepNumber?: number;
  skyColor: ColorToken;
  artwork: ReactNode;
  overline: string;
  title: string;
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingScreen({
  stepNumber,
  skyColor,
  artwork,
  overline,
  title,
  footer,
  children,
}: OnboardingScreenProps): ReactNode {
  const { isShort } = useScreenSize();
  return (
    <Screen
      skyColor={skyColor}
      isHeroFlexible
      header={
        stepNumber && (
          <HeaderBar leading={<BackButton />}>
            <StepIndicator stepNumber={stepNumber} stepCount={SETUP_STEP_COUNT} />
          </HeaderBar>
        )
      }
      hero={
        <View className="grow">
          <View className="grow items-center justify-center">{!isShort && artwork}</View>
          <Landscape className="-mt-6" />
        </View>
      }
      footer={footer}
    >
      <View className={isShort ? '' : 'mb-1 mt-2 gap-0.5'}>
        <Text variant="label" color="textSecondary">
          {overline}
        </Text>
        <Text role="heading" variant={isShort ? 'headline' : 'display'}>
          {title}
        </Text>
      </View>
      {children}
    </Screen>
  );
}
