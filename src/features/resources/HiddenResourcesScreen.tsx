import { Fragment, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { NavigationHeader, SectionHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { unhideResource } from '../../db/resources';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import type { RootScreenProps } from '../../navigation/routes';
import type { BundledResource } from './regions';
import { ResourceRow } from './ResourceRow';
import { formatAction } from './resourceText';
import { useHiddenResources } from './useHiddenResources';

function HiddenResourceRow({ resource }: { resource: BundledResource }): ReactNode {
  const writeDatabase = useDatabaseWrite();
  return (
    <ResourceRow
      resource={resource}
      trailing={
        <IconButton
          label={`Show ${resource.title}, ${formatAction(resource)}`}
          icon="eye-outline"
          variant="tinted"
          onPress={() => writeDatabase((database) => unhideResource(database, resource.id))}
        />
      }
    />
  );
}

export function HiddenResourcesScreen({
  navigation,
}: RootScreenProps<'HiddenResources'>): ReactNode {
  const { hiddenGroups } = useHiddenResources();
  return (
    <Screen header={<NavigationHeader title="Hidden resources" />}>
      {hiddenGroups.map(({ title, resources }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <ListCard>
            {resources.map((resource) => (
              <HiddenResourceRow key={resource.id} resource={resource} />
            ))}
          </ListCard>
        </Fragment>
      ))}
      {hiddenGroups.length > 0 ? (
        <Footnote>Tap the eye to put a resource back in its list.</Footnote>
      ) : (
        <EmptyState title="Nothing is hidden" message="Every resource is back in its list.">
          <Button label="Done" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
