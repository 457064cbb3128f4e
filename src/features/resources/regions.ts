import bundledResources from './bundledResources.json';
import type { Resource } from './resourceText';

export interface BundledResource extends Resource {
  /** Stored in the database when the resource is hidden, so it must stay the same. */
  id: string;
  /** "crisis", "directory", or the id of a help category. */
  category: string;
}

export interface Region {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  emergencyNumber: string | null;
  resources: BundledResource[];
}

// JSON imports widen `type` to string; regions.test.ts checks each entry.
export const INTERNATIONAL_DIRECTORY = bundledResources.directory as BundledResource;

/** The fallback for a region without bundled lines. ZZ is the code for an unknown region. */
const OTHER_REGION: Region = {
  code: 'ZZ',
  name: 'Elsewhere',
  emergencyNumber: null,
  resources: [],
};

export const REGIONS = [...(bundledResources.regions as Region[]), OTHER_REGION];

export function getRegion(regionCode: string | null): Region {
  return REGIONS.find(({ code }) => code === regionCode) ?? OTHER_REGION;
}

export function listCategoryResources(region: Region, category: string): BundledResource[] {
  return region.resources.filter((resource) => resource.category === category);
}

/** Ends with the international directory, so the list is useful when `region` is wrong. */
export function listCrisisLines(region: Region): BundledResource[] {
  return [...listCategoryResources(region, 'crisis'), INTERNATIONAL_DIRECTORY];
}
