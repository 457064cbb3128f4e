import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CaptionedTitle } from './CaptionedTitle';
import { Icon, type IconName } from './Icon';

interface FileSummaryProps {
  icon: IconName;
  title: string;
  detail: string;
}

/** Describes a file that is about to be shared or restored. */
export function FileSummary({ icon, title, detail }: FileSummaryProps): ReactNode {
  return (
    <View
      accessible
      aria-live="polite"
      className="flex-row items-center gap-3 rounded-card bg-primaryTint p-4"
    >
      <Icon name={icon} size={28} color="primary" />
      <CaptionedTitle title={title} caption={detail} />
    </View>
  );
}
