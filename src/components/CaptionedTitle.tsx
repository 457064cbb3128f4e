import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface CaptionedTitleProps {
  title: string;
  caption: string;
  /** Makes both lines one screen reader element. Omit it inside an accessible parent. */
  accessible?: boolean;
}

/** A title above a caption. It fills the remaining width of its row. */
export function CaptionedTitle({ title, caption, accessible }: CaptionedTitleProps): ReactNode {
  return (
    <View accessible={accessible} className="flex-1">
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </View>
  );
}
