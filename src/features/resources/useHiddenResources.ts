import { listHiddenResourceIds } from '../../db/resources';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { INTERNATIONAL_DIRECTORY, REGIONS, type BundledResource } from './regions';

interface HiddenGroup {
  title: string;
  resources: BundledResource[];
}

const RESOURCE_GROUPS: HiddenGroup[] = [
  ...REGIONS.map(({ name, resources }) => ({ title: name, resources })),
  { title: 'International', resources: [INTERNATIONAL_DIRECTORY] },
];

interface HiddenResources {
  /** The hidden resources of every region. No group is empty. */
  hiddenGroups: HiddenGroup[];
  isVisible(resource: BundledResource): boolean;
}

export function useHiddenResources(): HiddenResources {
  const hiddenIds = useDatabaseQuery(listHiddenResourceIds);
  return {
    hiddenGroups: RESOURCE_GROUPS.map(({ title, resources }) => ({
      title,
      resources: resources.filter(({ id }) => hiddenIds.includes(id)),
    })).filter(({ resources }) => resources.length > 0),
    isVisible: ({ id }) => !hiddenIds.includes(id),
  };
}
