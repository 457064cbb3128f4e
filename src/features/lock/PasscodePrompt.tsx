import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppIcon } from '../../components/artwork/AppIcon';
import { Landscape } from '../../components/artwork/Landscape';
import { useEdgePadding } from '../../components/Screen';
import { Text } from '../../components/Text';
import { PASSCODE_LENGTH } from '../../domain/lock';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useServices } from '../../hooks/useServices';
import { Keypad, type IconKeyAction } from './Keypad';
import { PasscodeDots } from './PasscodeDots';

export interface PasscodePromptProps {
  title: string;
  hint?: string;
  /** While it is set, it replaces any other message and the keypad is disabled. */
  blockedMessage?: string;
  header?: ReactNode;
  footer?: ReactNode;
  extraKey?: IconKeyAction | null;
  /** Called after the last digit. Resolves to an error message, or to null. */
  onSubmit(passcode: string): Promise<string | null>;
}

/** A full screen that takes one passcode after another. */
export function PasscodePrompt({
  title,
  hint,
  blockedMessage,
  header,
  footer,
  extraKey,
  onSubmit,
}: PasscodePromptProps): ReactNode {
  const { haptics } = useServices();
  const padding = useEdgePadding();
  const isCompact = useScreenSize().isShort;
  const [digits, setDigits] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isSubmitting = digits.length === PASSCODE_LENGTH;

  // Whoever opens the app next must not find part of the passcode entered.
  useForegroundEffect(() => {
    if (!isSubmitting) setDigits('');
  });

  const problem = blockedMessage ?? errorMessage;
  // The countdown's own text changes each second, which would flood a screen reader.
  const announcement = blockedMessage ? 'Too many tries. Please wait.' : (errorMessage ?? title);
  useAnnouncement(announcement);

  async function appendDigit(digit: string): Promise<void> {
    if (isSubmitting) return;
    const passcode = digits + digit;
    haptics.playPattern('light');
    setDigits(passcode);
    setErrorMessage(null);
    if (passcode.length < PASSCODE_LENGTH) return;

    const message = await onSubmit(passcode);
    if (message) haptics.playPattern('error');
    setErrorMessage(message);
    setDigits('');
  }

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: padding.top }}>
      {header}
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <View
          className="grow items-center justify-center px-5"
          style={{ paddingBottom: isCompact ? padding.bottom : 0 }}
        >
          <AppIcon size={isCompact ? 40 : 64} />
          <Text role="heading" variant="headline" className="mb-4 mt-3 text-center">
            {title}
          </Text>
          <PasscodeDots filledCount={digits.length} hasError={errorMessage !== null} />
          <View className="min-h-12 justify-center py-1">
            <Text
              variant="small"
              color={problem ? 'danger' : 'textSecondary'}
              className="text-center"
            >
              {problem ?? hint}
            </Text>
          </View>
          <Keypad
            isCompact={isCompact}
            isDisabled={blockedMessage !== undefined}
            extraKey={extraKey}
            onDigit={appendDigit}
            onBackspace={() => !isSubmitting && setDigits(digits.slice(0, -1))}
          />
          {footer && (
            <View className={`flex-row flex-wrap justify-center ${isCompact ? 'mt-1' : 'mt-4'}`}>
              {footer}
            </View>
          )}
        </View>
        {!isCompact && <Landscape />}
      </ScrollView>
    </View>
  );
}
