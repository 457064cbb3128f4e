import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { toast, Toaster } from 'sonner-native';

import { dismissToast, subscribeToToasts, type ToastMessage } from '../hooks/toasts';
import { durations } from '../theme/motion';
import { Icon } from './Icon';
import { useEdgePadding } from './Screen';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
const TOAST_MARGIN = 6;
const TOAST_ANIMATION = {
  enter: FadeInUp.duration(durations.medium),
  exit: FadeOutUp.duration(durations.short),
};

function ToastContent({ kind, text, action }: ToastMessage): ReactNode {
  return (
    <View className="mx-3 min-h-13 flex-row items-center gap-3 rounded-control bg-text pl-4">
      <Icon name={kind === 'success' ? 'checkmark-circle' : 'alert-circle'} color="background" />
      <Text role="alert" variant="bodyStrong" color="background" className="flex-1 py-3 pr-4">
        {text}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
          className="min-h-13 justify-center px-4"
        >
          <Text variant="bodyStrong" color="background">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

function replaceToast(message: ToastMessage | null): void {
  toast.dismiss();
  if (!message) return;
  // A toast covers the header's buttons, so one that needs no response leaves early or on a tap.
  toast.custom(<ToastContent {...message} />, {
    duration: message.kind === 'error' || message.action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    onPress: message.action ? undefined : dismissToast,
  });
  AccessibilityInfo.announceForAccessibility(message.text);
}

export function ToastHost(): ReactNode {
  useEffect(() => subscribeToToasts(replaceToast), []);
  // The library's store is global, and would show the last toast again in the next host.
  useEffect(() => () => replaceToast(null), []);
  // A full-window overlay would be outside the app switcher's blur.
  return (
    <Toaster
      animation={TOAST_ANIMATION}
      fullWindowOverlay={false}
      offset={useEdgePadding().top + TOAST_MARGIN}
    />
  );
}
