import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { TabParamList } from './routes';

const TABS = {
  Home: { label: 'Home', icon: 'home' },
  History: { label: 'History', icon: 'stats-chart' },
  SelfCare: { label: 'Self-Care', icon: 'leaf' },
  Resources: { label: 'Resources', icon: 'help-buoy' },
  Settings: { label: 'Settings', icon: 'settings' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-background px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const { label, icon } = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            className="min-h-13 flex-1 items-center justify-center gap-0.5 pb-1 pt-2"
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            {/* Five labels cannot grow in one row; like the system's tab bar, they keep their size. */}
            <Text
              variant="tinyStrong"
              color={color}
              allowFontScaling={false}
              style={{ fontSize: 11, lineHeight: 14 }}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
