import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Landscape } from '../../components/artwork/Landscape';
import { BackButton, HeaderBar } from '../../components/Headers';
import { Icon, IconBadge, type IconName } from '../../components/Icon';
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

export function OnboardingArtwork({ icon }: { icon: IconName }): ReactNode {
  return (
    <View className="h-28 w-28 items-center justify-center rounded-full bg-surface">
      <Icon name={icon} size={54} color="primary" />
    </View>
  );
}

interface OnboardingPointProps {
  icon: IconName;
  title: string;
  text: string;
  trailing?: ReactNode;
}

export function OnboardingPoint({ icon, title, text, trailing }: OnboardingPointProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 py-0.5">
      <IconBadge name={icon} />
      <View accessible className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {text}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
