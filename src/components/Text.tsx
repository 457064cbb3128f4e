import type { ComponentProps, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import type { ColorToken } from '../theme/colors';

export const MAX_FONT_SCALE = 2;

const VARIANT_CLASSES = {
  display: 'font-serif text-display',
  headline: 'font-serif text-headline',
  title: 'font-serif text-title',
  subtitle: 'font-serif text-subtitle',
  button: 'font-strong text-button',
  body: 'font-regular text-body',
  bodyStrong: 'font-strong text-body',
  small: 'font-regular text-small',
  smallStrong: 'font-strong text-small',
  caption: 'font-regular text-caption',
  captionStrong: 'font-strong text-caption',
  label: 'font-strong text-label uppercase tracking-[0.8px]',
  tiny: 'font-regular text-tiny',
  tinyStrong: 'font-strong text-tiny',
};

interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  color = 'text',
  className = '',
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} text-${color} ${className}`}
      {...props}
    />
  );
}
