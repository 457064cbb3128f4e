import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconBadge, type IconName } from './Icon';
import { Switch } from './Switch';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon badge. */
  leading?: ReactNode;
  isTitleStrong?: boolean;
  tone?: 'primary' | 'danger';
}

const ROW_CLASSES = 'min-h-15 flex-row items-center gap-3 py-3';

function RowContent({
  title,
  subtitle,
  icon,
  leading,
  isTitleStrong = false,
  tone = 'primary',
}: RowContentProps): ReactNode {
  return (
    <>
      {leading ?? (icon && <IconBadge name={icon} tone={tone} />)}
      <View className="flex-1">
        <Text
          variant={isTitleStrong ? 'bodyStrong' : 'body'}
          color={tone === 'danger' ? 'danger' : 'text'}
        >
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** A short status at the end of the row. */
  value?: string;
  /** Replaces the chevron. It is outside the row's own touch target, so it may be a control. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({ value, trailing, onPress, ...content }: ListRowProps): ReactNode {
  const label = [content.title, content.subtitle, value].filter(Boolean).join(', ');
  const children = (
    <>
      <RowContent {...content} />
      {value && (
        <Text variant="caption" color="textSecondary" className="max-w-[40%] text-right">
          {value}
        </Text>
      )}
    </>
  );
  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Touchable label={label} onPress={onPress} className={`flex-1 ${ROW_CLASSES}`}>
          {children}
          {!trailing && <Icon name="chevron-forward" size={18} color="textSecondary" />}
        </Touchable>
      ) : (
        <View accessible className={`flex-1 ${ROW_CLASSES}`}>
          {children}
        </View>
      )}
      {trailing}
    </View>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...content}
      trailing={<Switch label={content.title} isOn={isOn} onChange={onChange} />}
    />
  );
}
