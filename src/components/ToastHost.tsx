import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { toast, Toaster } from 'sonner-native';

import { dismissToast, subscribeToToasts, type ToastMessage } from '../hooks/toasts';
import { Icon } from './Icon';
import { useEdgePadding } from './Screen';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 6000;
const TOAST_MARGIN = 8;

function ToastContent({ kind, text, action }: ToastMessage): ReactNode {
  return (
    <View className="mx-5 min-h-13 flex-row items-center gap-3 rounded-control bg-text pl-4">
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
  toast.custom(<ToastContent {...message} />, { duration: TOAST_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message.text);
}

export function ToastHost(): ReactNode {
  useEffect(() => subscribeToToasts(replaceToast), []);
  // A full-window overlay would be outside the app switcher's blur.
  return <Toaster fullWindowOverlay={false} offset={useEdgePadding().top + TOAST_MARGIN} />;
}
