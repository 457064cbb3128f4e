import type { ReactNode } from 'react';

import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../hooks/useLocale';
import { formatSummary, RESOURCE_ICONS, type Resource } from './resourceText';
import { useOpenContact } from './useOpenContact';

interface ResourceRowProps {
  resource: Resource;
  trailing?: ReactNode;
}

/** A tap calls, texts or opens `resource`. Needs neither the database nor navigation. */
export function ResourceRow({ resource, trailing }: ResourceRowProps): ReactNode {
  const formatter = useLocale();
  const { openContact, fallbackSheet } = useOpenContact(resource);
  return (
    <>
      <ListRow
        isTitleStrong
        icon={RESOURCE_ICONS[resource.type]}
        title={resource.title}
        subtitle={formatSummary(resource, formatter)}
        trailing={trailing}
        onPress={openContact}
      />
      {fallbackSheet}
    </>
  );
}
