import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { SectionHeader } from '../../components/Headers';
import { Sheet } from '../../components/Sheet';
import { EmergencyBanner } from './EmergencyBanner';
import { RegionPicker } from './RegionPicker';
import { listCrisisLines } from './regions';
import { ResourceRow } from './ResourceRow';
import { useRegion } from './useRegion';

function CrisisLines({ initialRegionCode }: { initialRegionCode: string | null }): ReactNode {
  // A change is not persisted, because the lock screen offers it without authentication.
  const [regionCode, setRegionCode] = useState(initialRegionCode);
  const region = useRegion(regionCode);
  return (
    <View className="gap-3">
      <EmergencyBanner region={region} />
      <SectionHeader
        title="Crisis lines"
        trailing={<RegionPicker regionCode={regionCode} onChange={setRegionCode} />}
      />
      <ListCard>
        {listCrisisLines(region).map((resource) => (
          <ResourceRow key={resource.id} resource={resource} />
        ))}
      </ListCard>
    </View>
  );
}

interface HelpNowButtonProps {
  /** The region that the user chose. The default is the device's region. */
  regionCode?: string | null;
}

/**
 * Opens the bundled crisis lines, hidden ones included, and nothing personal. Needs neither the
 * database nor navigation, so it works on the lock screen and after a failed launch.
 */
export function HelpNowButton({ regionCode = null }: HelpNowButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Get help now"
        variant="plain"
        icon="help-buoy-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Help is here"
          footer={<Button label="Close" variant="plain" onPress={() => setIsOpen(false)} />}
          onClose={() => setIsOpen(false)}
        >
          <CrisisLines initialRegionCode={regionCode} />
        </Sheet>
      )}
    </>
  );
}
