import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorToken } from '../theme/colors';
import { Sky } from './artwork/Sky';

const MIN_EDGE_PADDING = 12;
const CONTENT_PADDING = 16;
/** Leaves room below the caret for the field's border and its error. */
const CARET_MARGIN = 44;

/** Returns the padding that keeps content clear of the status bar and the home indicator. */
export function useEdgePadding(): { top: number; bottom: number } {
  const { top, bottom } = useSafeAreaInsets();
  return { top: Math.max(top, MIN_EDGE_PADDING), bottom: Math.max(bottom, MIN_EDGE_PADDING) };
}

interface ScreenProps {
  /** Fixed above the scrolling content. */
  header?: ReactNode;
  /** Full-width artwork that scrolls with the content. */
  hero?: ReactNode;
  /** The hero, not the content, takes the spare height. */
  isHeroFlexible?: boolean;
  /** The color behind the status bar, the header and the hero. A change cross-fades. */
  skyColor?: ColorToken;
  /** Fixed above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  hero,
  isHeroFlexible = false,
  skyColor = 'background',
  footer,
  isTab = false,
  children,
}: ScreenProps): ReactNode {
  const padding = useEdgePadding();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1 bg-background">
      {hero && <Sky color={skyColor} />}
      <View style={{ paddingTop: padding.top }}>{header}</View>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        {hero}
        <View
          className={`gap-3 bg-background px-5 ${hero ? 'pt-4' : 'pt-2'} ${isHeroFlexible ? '' : 'grow'}`}
          style={{ paddingBottom: CONTENT_PADDING + (footer || isTab ? 0 : padding.bottom) }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: padding.bottom - MIN_EDGE_PADDING }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            className="gap-2 bg-background px-5 pt-2"
            style={{ paddingBottom: padding.bottom }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
