import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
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
export function RecordCountList({ counts }: { counts: RecordCounts }): ReactNode {
  const { formatCount } = useLocale();
  return (
    <ListCard>
      {COLLECTION_NAMES.filter((name) => counts[name] > 0).map((name) => (
        <ListRow
          key={name}
          icon={ICONS[name]}
          title={formatCount(counts[name], RECORD_NOUNS[name])}
          value={name === 'reminders' ? 'Switched off' : undefined}
        />
      ))}
    </ListCard>
  );
}
