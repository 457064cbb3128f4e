import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/Headers';
import { Text } from '../../components/Text';
import { useUpdateSettings } from '../../hooks/useSettings';
import { BundledResourceList } from './BundledResourceList';
import { HelpNowButton } from './HelpNowButton';
import { RegionPicker } from './RegionPicker';
import { listCrisisLines } from './regions';
import { useHiddenResources } from './useHiddenResources';
import { useRegion } from './useRegion';

export function CrisisLineSection({ regionCode }: { regionCode: string | null }): ReactNode {
  const updateSettings = useUpdateSettings();
  const region = useRegion(regionCode);
  const crisisLines = listCrisisLines(region).filter(useHiddenResources().isVisible);
  return (
    <>
      <SectionHeader
        title="Talk to someone now"
        trailing={
          <RegionPicker
            regionCode={regionCode}
            onChange={(code) => updateSettings({ regionCode: code })}
          />
        }
      />
      {crisisLines.length > 0 ? (
        <BundledResourceList resources={crisisLines} />
      ) : (
        <Card className="gap-1 px-5 pb-2 pt-5">
          <Text color="textSecondary" className="text-center">
            The crisis lines are hidden. They’re still here if you need them.
          </Text>
          <HelpNowButton regionCode={regionCode} />
        </Card>
      )}
    </>
  );
}
