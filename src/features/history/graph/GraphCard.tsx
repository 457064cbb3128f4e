import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Card } from '../../../components/Card';
import { IconBadge, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';

/** The screen's padding, the card's border and the card's padding. */
const CONTENT_INSET = 20 + 1 + 16;

/** Returns the width inside a GraphCard. Measuring it would delay each chart by a frame. */
export function useCardContentWidth(): number {
  return useSafeAreaFrame().width - 2 * CONTENT_INSET;
}

interface GraphCardProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function GraphCard({ title, subtitle, trailing, children }: GraphCardProps): ReactNode {
  return (
    <Card role="group" aria-label={title} className="gap-2.5 p-4">
      <View>
        <View className="flex-row items-center">
          <Text role="heading" variant="title" className="flex-1">
            {title}
          </Text>
          {trailing}
        </View>
        {subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

interface CardNoticeProps {
  icon: IconName;
  title?: string;
  message: string;
}

/** Takes the place of a card's content when there is too little data for it. */
export function CardNotice({
  icon,
  title = 'Not enough data yet',
  message,
}: CardNoticeProps): ReactNode {
  return (
    <View accessible className="items-center gap-0.5 px-2 py-4">
      <IconBadge name={icon} size={44} />
      <Text variant="bodyStrong" className="mt-2 text-center">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}
