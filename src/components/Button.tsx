import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useColors, type ColorToken } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'min-h-14 bg-primary', color: 'primaryForeground' },
  secondary: { className: 'min-h-14 bg-primaryTint', color: 'primary' },
  danger: { className: 'min-h-14 bg-dangerTint', color: 'danger' },
  plain: { className: 'min-h-12', color: 'primary' },
  disabled: { className: 'min-h-14 bg-surfaceMuted', color: 'textSecondary' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary' | 'danger' | 'plain';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { className: variantClassName, color } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-control px-3 py-2 ${variantClassName} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size={21} color={color} />}
      <Text variant="button" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
