import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';

export const MISSING_VALUE = '—';

interface StatTileProps {
  title: string;
  value: string | null;
  /** What a screen reader announces in place of the title and the value. */
  label: string;
  /** With an icon, the title leads; without one, the value does. */
  icon?: IconName;
}

export function StatTile({ title, value, label, icon }: StatTileProps): ReactNode {
  return (
    <Card accessible role="group" aria-label={label} className="grow items-start py-3 pl-3 pr-2">
      {/* The minimum makes the tiles equal; longer content widens its tile and wraps the row. */}
      <View className={`min-w-16.5 ${icon ? '' : 'flex-col-reverse'}`}>
        <View className="flex-row items-center gap-1">
          {icon && <Icon name={icon} size={14} color="textSecondary" />}
          <Text variant="caption" color="textSecondary">
            {title}
          </Text>
        </View>
        <Text variant={icon ? 'subtitle' : 'headline'}>{value ?? MISSING_VALUE}</Text>
      </View>
    </Card>
  );
}

export function StatTileRow({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
