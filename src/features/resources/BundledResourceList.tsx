import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { hideResource, unhideResource } from '../../db/resources';
import { showSuccessToast } from '../../hooks/toasts';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import type { BundledResource } from './regions';
import { ResourceMenu } from './ResourceMenu';
import { ResourceRow } from './ResourceRow';

function BundledResourceRow({ resource }: { resource: BundledResource }): ReactNode {
  const writeDatabase = useDatabaseWrite();

  function hideWithUndo(): void {
    if (!writeDatabase((database) => hideResource(database, resource.id))) return;
    showSuccessToast('Resource hidden', {
      label: 'Undo',
      onPress: () => writeDatabase((database) => unhideResource(database, resource.id)),
    });
  }

  return (
    <ResourceRow
      resource={resource}
      trailing={
        <ResourceMenu
          resource={resource}
          actions={[
            { label: 'Hide', icon: 'eye-off-outline', variant: 'secondary', onPress: hideWithUndo },
          ]}
        />
      }
    />
  );
}

export function BundledResourceList({ resources }: { resources: BundledResource[] }): ReactNode {
  return (
    <ListCard>
      {resources.map((resource) => (
        <BundledResourceRow key={resource.id} resource={resource} />
      ))}
    </ListCard>
  );
}
