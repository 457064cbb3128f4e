import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  text: string;
  icon: IconName;
  tone?: 'primary' | 'danger';
  action?: { label: string; onPress(): void };
}

export function Banner({ text, icon, tone = 'primary', action }: BannerProps): ReactNode {
  return (
    <View
      className={`flex-row gap-3 rounded-card px-4 pt-4 bg-${tone}Tint ${action ? 'pb-1' : 'items-center pb-4'}`}
    >
      <Icon name={icon} size={24} color={tone} />
      <View className="flex-1 items-start">
        <Text
          variant={tone === 'danger' ? 'smallStrong' : 'small'}
          color={tone === 'danger' ? 'danger' : 'text'}
        >
          {text}
        </Text>
        {action && (
          <Touchable {...action} className="min-h-11 justify-center">
            <Text variant="smallStrong" color={tone} className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
