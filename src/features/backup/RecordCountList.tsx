import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import {
  COLLECTION_NAMES,
  RECORD_NOUNS,
  type CollectionName,
  type RecordCounts,
} from '../../domain/backup';
import { useLocale } from '../../hooks/useLocale';

const ICONS: Record<CollectionName, IconName> = {
  checkIns: 'partly-sunny-outline',
  triggers: 'pricetags-outline',
  tasks: 'leaf-outline',
  taskCompletions: 'checkmark-done-outline',
  reminders: 'notifications-off-outline',
  resources: 'help-buoy-outline',
  hiddenResources: 'eye-off-outline',
};

/** Lists the records that a restore adds. */
export function RecordCountList({
  title,
  counts,
}: {
  title: string;
  counts: RecordCounts;
}): ReactNode {
  const { formatCount } = useLocale();
  return (
    <Card className="gap-2 p-4">
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
      {COLLECTION_NAMES.filter((name) => counts[name] > 0).map((name) => (
        <View key={name} className="flex-row items-center gap-3">
          <Icon name={ICONS[name]} color="primary" />
          <Text className="shrink">{formatCount(counts[name], RECORD_NOUNS[name])}</Text>
        </View>
      ))}
    </Card>
  );
}
