import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { SectionHeader } from '../../components/Headers';
import { ListRow } from '../../components/ListRow';
import { listUserResources } from '../../db/resources';
import type { UserResource } from '../../domain/resource';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { ResourceMenu } from './ResourceMenu';
import { ResourceRow } from './ResourceRow';
import { useResourceDeletion } from './useResourceDeletion';

function UserResourceRow({ resource }: { resource: UserResource }): ReactNode {
  const navigation = useNavigation();
  const deletion = useResourceDeletion(resource.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const menu = (
    <ResourceMenu
      resource={resource}
      actions={[
        {
          label: 'Edit',
          icon: 'create-outline',
          variant: 'secondary',
          onPress: () => navigation.navigate('ResourceEditor', { resourceId: resource.id }),
        },
        {
          label: 'Delete',
          icon: 'trash-outline',
          variant: 'danger',
          onPress: () => setIsConfirming(true),
        },
      ]}
    />
  );
  return (
    <>
      <ResourceRow resource={resource} trailing={menu} />
      {isConfirming && (
        <ConfirmationSheet
          title={deletion.question}
          message={deletion.message}
          confirmLabel="Delete"
          onConfirm={() => {
            setIsConfirming(false);
            deletion.onDelete();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function UserResourceSection(): ReactNode {
  const navigation = useNavigation();
  const resources = useDatabaseQuery(listUserResources);
  return (
    <>
      <SectionHeader title="Your resources" />
      <ListCard>
        {resources.map((resource) => (
          <UserResourceRow key={resource.id} resource={resource} />
        ))}
        {resources.length === 0 && (
          <ListRow
            icon="person-add-outline"
            title="Add someone you trust"
            subtitle="A therapist, a friend or a site that helps"
            onPress={() => navigation.navigate('ResourceEditor', {})}
          />
        )}
      </ListCard>
    </>
  );
}
