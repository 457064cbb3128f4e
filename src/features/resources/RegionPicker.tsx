import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { MenuChip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { REGIONS } from './regions';
import { useRegion } from './useRegion';

interface RegionOptionProps {
  name: string;
  isSelected: boolean;
  onPress(): void;
}

function RegionOption({ name, isSelected, onPress }: RegionOptionProps): ReactNode {
  return (
    <Touchable
      role="radio"
      label={name}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 py-2.5"
    >
      <Text variant={isSelected ? 'bodyStrong' : 'body'} className="flex-1">
        {name}
      </Text>
      {isSelected && <Icon name="checkmark" color="primary" />}
    </Touchable>
  );
}

interface RegionPickerProps {
  /** Null follows the device. */
  regionCode: string | null;
  onChange(regionCode: string | null): void;
}

const DEVICE_OPTION = { code: null, name: 'Same as my phone' };

/** A chip that names the current region, and opens the list of regions. */
export function RegionPicker({ regionCode, onChange }: RegionPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const region = useRegion(regionCode);
  const selectedCode = regionCode === null ? null : region.code;
  return (
    <>
      <MenuChip
        label={`Region, ${region.name}`}
        text={region.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Where are you?"
          message="These lines work only inside their own country."
          footer={<Button label="Cancel" variant="plain" onPress={() => setIsOpen(false)} />}
          onClose={() => setIsOpen(false)}
        >
          <View role="radiogroup" aria-label="Region">
            <ListCard>
              {[DEVICE_OPTION, ...REGIONS].map(({ code, name }) => (
                <RegionOption
                  key={name}
                  name={name}
                  isSelected={code === selectedCode}
                  onPress={() => {
                    setIsOpen(false);
                    onChange(code);
                  }}
                />
              ))}
            </ListCard>
          </View>
        </Sheet>
      )}
    </>
  );
}
