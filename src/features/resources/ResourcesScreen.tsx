import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { PageTitle, SectionHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useLocale } from '../../hooks/useLocale';
import { useSettings } from '../../hooks/useSettings';
import { CrisisLineSection } from './CrisisLineSection';
import { EmergencyBanner } from './EmergencyBanner';
import { HELP_CATEGORIES } from './helpCategories';
import { listCategoryResources, type Region } from './regions';
import { useHiddenResources } from './useHiddenResources';
import { useRegion } from './useRegion';
import { UserResourceSection } from './UserResourceSection';

function HelpCategorySection({ region }: { region: Region }): ReactNode {
  const navigation = useNavigation();
  const { isVisible } = useHiddenResources();
  const categories = HELP_CATEGORIES.filter(({ id }) =>
    listCategoryResources(region, id).some(isVisible),
  );
  if (categories.length === 0) return null;
  return (
    <>
      <SectionHeader title="More help" />
      <ListCard>
        {categories.map(({ id, title, icon }) => (
          <ListRow
            key={id}
            icon={icon}
            title={title}
            onPress={() => navigation.navigate('ResourceCategory', { category: id })}
          />
        ))}
      </ListCard>
    </>
  );
}

function HiddenResourcesLink(): ReactNode {
  const navigation = useNavigation();
  const { formatNumber } = useLocale();
  const hiddenCount = useHiddenResources().hiddenGroups.flatMap((group) => group.resources).length;
  if (hiddenCount === 0) return null;
  return (
    <ListCard>
      <ListRow
        icon="eye-off-outline"
        title="Hidden resources"
        value={formatNumber(hiddenCount)}
        onPress={() => navigation.navigate('HiddenResources')}
      />
    </ListCard>
  );
}

export function ResourcesScreen(): ReactNode {
  const navigation = useNavigation();
  const { regionCode } = useSettings();
  const region = useRegion(regionCode);
  return (
    <Screen isTab>
      <PageTitle
        title="Resources"
        trailing={
          <IconButton
            label="Add resource"
            icon="add"
            variant="tinted"
            onPress={() => navigation.navigate('ResourceEditor', {})}
          />
        }
      />
      <EmergencyBanner region={region} />
      <CrisisLineSection regionCode={regionCode} />
      <UserResourceSection />
      <HelpCategorySection region={region} />
      <HiddenResourcesLink />
    </Screen>
  );
}
