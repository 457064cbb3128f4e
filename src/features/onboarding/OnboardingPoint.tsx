import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CaptionedTitle } from '../../components/CaptionedTitle';
import { IconBadge, type IconName } from '../../components/Icon';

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
      <CaptionedTitle accessible title={title} caption={text} />
      {trailing}
    </View>
  );
}
