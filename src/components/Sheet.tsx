import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBackButton } from '../hooks/useBackButton';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { durations } from '../theme/motion';
import { Overlay } from './Overlay';
import { useEdgePadding } from './Screen';
import { Text } from './Text';

const SLIDE_DISTANCE = 160;

interface SheetProps {
  title: string;
  message?: string;
  /** Shown above the title. */
  artwork?: ReactNode;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  onClose(): void;
  children?: ReactNode;
}

function SheetPanel({ title, message, artwork, footer, onClose, children }: SheetProps): ReactNode {
  const padding = useEdgePadding();
  const progress = useSharedValue(0);
  useBackButton(onClose);
  useAnnouncement(title);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durations.medium }));
  }, [progress]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 3),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <View className="flex-1 overflow-hidden">
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="flex-1 bg-scrim" />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, { marginTop: padding.top }]}>
        <Animated.View style={[styles.panel, panelStyle]}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            className="shrink overflow-hidden rounded-t-sheet bg-surface"
            style={{ paddingBottom: padding.bottom }}
          >
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className={`gap-2 px-5 pt-7 ${footer ? 'pb-2' : ''}`}>
                <View className="mb-2 items-center gap-1.5">
                  {artwork}
                  <Text role="heading" variant="headline" className="text-center">
                    {title}
                  </Text>
                  {message && (
                    <Text color="textSecondary" className="text-center">
                      {message}
                    </Text>
                  )}
                </View>
                {children}
              </View>
            </ScrollView>
            {footer && <View className="gap-2 px-5 pt-2">{footer}</View>}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** A bottom sheet that is open while it is mounted and its screen has focus. */
export function Sheet(props: SheetProps): ReactNode {
  const isFocused = useIsScreenFocused();
  // A screen that regains focus paints first, and its sheet follows.
  const isFocusPainted = useDeferredValue(isFocused);
  useEffect(() => Keyboard.dismiss(), []);
  if (!isFocused || !isFocusPainted) return null;
  return (
    <Overlay>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1 },
});
