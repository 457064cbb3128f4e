import type { ReactNode } from 'react';

import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useLocale } from '../../hooks/useLocale';
import { isMovedToEarlierDay, type Draft } from './draft';
import { useDraft } from './draftStore';

function getSubtitle(draft: Draft): string {
  if (draft.original) return 'As first recorded';
  return isMovedToEarlierDay(draft) ? 'Not added to earlier days' : 'Today so far';
}

export function StepsField(): ReactNode {
  const { formatNumber } = useLocale();
  const steps = useDraft((draft) => (isMovedToEarlierDay(draft) ? null : draft.steps));
  const subtitle = useDraft(getSubtitle);
  return (
    <ListRow
      icon="footsteps-outline"
      title="Steps"
      isTitleStrong
      subtitle={subtitle}
      trailing={<Text variant="bodyStrong">{steps === null ? '—' : formatNumber(steps)}</Text>}
    />
  );
}
