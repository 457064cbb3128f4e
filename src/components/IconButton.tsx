import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
  variant?: 'plain' | 'muted' | 'tinted';
  isDisabled?: boolean;
}

const ICON_COLORS = { plain: 'text', muted: 'textSecondary', tinted: 'primary' } as const;

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      className={`h-11 w-11 items-center justify-center rounded-full ${variant === 'tinted' ? 'bg-primaryTint' : ''} ${isDisabled ? 'opacity-25' : ''}`}
    >
      <Icon name={icon} size={variant === 'muted' ? 20 : 24} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}
