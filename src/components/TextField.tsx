import { useState, type ReactNode } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useColors } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose placeholder or screen title already names it. */
  isLabelHidden?: boolean;
  icon?: IconName;
  /** A control at the end of the line. */
  trailing?: ReactNode;
  /** Content inside the border, below the text. */
  footer?: ReactNode;
  error?: string | null;
}

/**
 * Limits are validated, not enforced with `maxLength`, which would cut pasted text and could
 * split an emoji.
 */
export function TextField({
  label,
  isLabelHidden = false,
  icon,
  trailing,
  footer,
  error,
  className = '',
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const focusBorder = isFocused ? 'border-primary' : 'border-border';
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="textSecondary" className="mt-1">
          {label}
        </Text>
      )}
      <View
        className={`border bg-surface ${inputProps.multiline ? 'rounded-card' : 'rounded-control'} ${error ? 'border-danger' : focusBorder}`}
      >
        <View className={`flex-row items-center gap-2.5 pl-4 ${trailing ? 'pr-1' : 'pr-4'}`}>
          {icon && <Icon name={icon} color="textSecondary" />}
          <TextInput
            aria-label={label}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.textSecondary}
            // Android draws this color opaque, and takes a translucent one from the app's theme.
            selectionColor={Platform.OS === 'ios' ? colors.mood4 : undefined}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            // A line height misaligns single-line text on iOS, so only multiline fields have one.
            className={`min-w-0 flex-1 px-0 font-regular text-text outline-none ${inputProps.multiline ? 'py-3.5 text-body' : 'min-h-13 py-2 text-[1rem]'} ${className}`}
            {...inputProps}
          />
          {trailing}
        </View>
        {footer}
      </View>
      {error && <FieldError message={error} />}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" color="danger" className="px-1">
      {message}
    </Text>
  );
}
