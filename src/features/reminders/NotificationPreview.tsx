import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { SectionHeader } from '../../components/Headers';
import { ListRow } from '../../components/ListRow';
import { NOTIFICATION_TEXTS, type ReminderKind } from '../../domain/reminder';

export function NotificationPreview({ kind }: { kind: ReminderKind }): ReactNode {
  const { title, body } = NOTIFICATION_TEXTS[kind];
  return (
    <>
      <SectionHeader title="What your phone will show" />
      <ListCard>
        <ListRow icon="notifications-outline" title={title} subtitle={body} isTitleStrong />
      </ListCard>
      <Footnote>Notifications never show your moods, notes or tasks.</Footnote>
    </>
  );
}
