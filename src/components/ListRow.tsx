import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconBadge, type IconName } from './Icon';
import { Switch } from './Switch';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  /** A short status at the end of the row. With large text it wraps below the title. */
  value?: string;
  icon?: IconName;
  isTitleStrong?: boolean;
  tone?: 'primary' | 'danger';
}

const ROW_CLASSES = 'min-h-15 flex-row items-center gap-3 py-3';

function RowContent({
  title,
  subtitle,
  value,
  icon,
  isTitleStrong = false,
  tone = 'primary',
}: RowContentProps): ReactNode {
  return (
    <>
      {icon && <IconBadge name={icon} tone={tone} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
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
        {value && (
          <Text variant="caption" color="textSecondary">
            {value}
          </Text>
        )}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Replaces the chevron. It is outside the row's own touch target, so it may be a control. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({ trailing, onPress, ...content }: ListRowProps): ReactNode {
  const label = [content.title, content.subtitle, content.value].filter(Boolean).join(', ');
  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Touchable label={label} onPress={onPress} className={`flex-1 ${ROW_CLASSES}`}>
          <RowContent {...content} />
          {!trailing && <Icon name="chevron-forward" size={18} color="textSecondary" />}
        </Touchable>
      ) : (
        <View accessible className={`flex-1 ${ROW_CLASSES}`}>
          <RowContent {...content} />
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
