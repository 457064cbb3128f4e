import { useLocale } from '../../hooks/useLocale';
import { getRegion, type Region } from './regions';

/** Returns the region of `regionCode`, or the device's region if it is null. */
export function useRegion(regionCode: string | null): Region {
  const deviceRegionCode = useLocale().regionCode;
  return getRegion(regionCode ?? deviceRegionCode);
}
