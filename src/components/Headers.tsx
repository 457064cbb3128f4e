import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The large title at the top of a screen's content. */
export function PageTitle({ title, trailing }: HeaderProps): ReactNode {
  return (
    <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text role="heading" variant="display" className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

export function SectionHeader({ title, trailing }: HeaderProps): ReactNode {
  return (
    <View
      className={`flex-row flex-wrap items-center justify-between gap-x-3 ${trailing ? '-my-1' : 'mt-1.5'}`}
    >
      <Text
        role="heading"
        variant="label"
        color="textSecondary"
        className={`shrink ${trailing ? 'pb-1 pt-2' : ''}`}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

interface HeaderBarProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** Centers `children` between two icon-sized slots. */
export function HeaderBar({ leading, trailing, children }: HeaderBarProps): ReactNode {
  return (
    <View className="min-h-13 flex-row items-center px-2.5">
      <View className="w-11">{leading}</View>
      <View className="flex-1 items-center">{children}</View>
      <View className="w-11">{trailing}</View>
    </View>
  );
}

export function BackButton(): ReactNode {
  const navigation = useNavigation();
  return <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />;
}

/** The header of a pushed screen. */
export function NavigationHeader({ title, trailing }: HeaderProps): ReactNode {
  return (
    <HeaderBar leading={<BackButton />} trailing={trailing}>
      <Text role="heading" variant="bodyStrong" className="text-center">
        {title}
      </Text>
    </HeaderBar>
  );
}
