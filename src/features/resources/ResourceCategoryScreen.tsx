import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NavigationHeader, SectionHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { useSettings } from '../../hooks/useSettings';
import type { RootScreenProps } from '../../navigation/routes';
import { BundledResourceList } from './BundledResourceList';
import { EmergencyBanner } from './EmergencyBanner';
import { getHelpCategory } from './helpCategories';
import { HelpNowButton } from './HelpNowButton';
import { listCategoryResources } from './regions';
import { useHiddenResources } from './useHiddenResources';
import { useRegion } from './useRegion';

export function ResourceCategoryScreen({
  navigation,
  route,
}: RootScreenProps<'ResourceCategory'>): ReactNode {
  const category = getHelpCategory(route.params.category);
  const { regionCode } = useSettings();
  const region = useRegion(regionCode);
  const { isVisible } = useHiddenResources();
  const resources = listCategoryResources(region, category.id).filter(isVisible);
  return (
    <Screen header={<NavigationHeader title={category.title} />}>
      <EmergencyBanner region={region} />
      {resources.length > 0 ? (
        <>
          <SectionHeader title={region.name} />
          <BundledResourceList resources={resources} />
        </>
      ) : (
        <EmptyState mood={3} title="Nothing to show" message="Everything here is hidden.">
          <Button
            label="See hidden resources"
            variant="secondary"
            onPress={() => navigation.navigate('HiddenResources')}
          />
        </EmptyState>
      )}
      <HelpNowButton regionCode={regionCode} />
    </Screen>
  );
}
