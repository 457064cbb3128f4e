import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

/** The digits are large already, and a greater scale would not fit the compact keys. */
const MAX_DIGIT_SCALE = 1.5;

export interface IconKeyAction {
  label: string;
  icon: IconName;
  onPress(): void;
}

interface KeypadProps {
  isCompact: boolean;
  isDisabled: boolean;
  /** Shown to the left of 0. */
  extraKey?: IconKeyAction | null;
  onDigit(digit: string): void;
  onBackspace(): void;
}

export function Keypad({
  isCompact,
  isDisabled,
  extraKey,
  onDigit,
  onBackspace,
}: KeypadProps): ReactNode {
  const keyClasses = `items-center justify-center rounded-full ${isCompact ? 'h-16 w-16' : 'h-19.5 w-19.5'}`;

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        label={digit}
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        className={`${keyClasses} border border-border bg-surface`}
      >
        <Text variant="display" maxFontSizeMultiplier={MAX_DIGIT_SCALE}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  function renderIconKey({ label, icon, onPress }: IconKeyAction): ReactNode {
    return (
      <Touchable label={label} disabled={isDisabled} onPress={onPress} className={keyClasses}>
        <Icon name={icon} size={28} color="primary" />
      </Touchable>
    );
  }

  return (
    <View
      className={`${isCompact ? 'gap-2.5' : 'gap-4'} ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
    >
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} className="flex-row gap-6">
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View className="flex-row justify-end gap-6">
        {extraKey && renderIconKey(extraKey)}
        {renderDigitKey('0')}
        {renderIconKey({ label: 'Delete digit', icon: 'backspace-outline', onPress: onBackspace })}
      </View>
    </View>
  );
}
