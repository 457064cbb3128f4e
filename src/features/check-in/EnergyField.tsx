import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ENERGY_LABELS, ENERGY_LEVELS } from '../../domain/checkIn';
import { useDraft, useDraftStore } from './draftStore';

export function EnergyField(): ReactNode {
  const draftStore = useDraftStore();
  const energy = useDraft((draft) => draft.energy);
  return (
    <Card className="px-4 pb-4 pt-1">
      <View className="min-h-11 flex-row flex-wrap content-center items-center">
        <Text variant="bodyStrong" className="grow">
          Energy
        </Text>
        <Text variant="caption" color="textSecondary">
          {energy ? `${ENERGY_LABELS[energy]} · ${energy} of 5` : 'Tap a bar, from low to high'}
        </Text>
        {energy && (
          <View className="-ml-1 -mr-3">
            <IconButton
              label="Clear energy"
              icon="close-circle"
              variant="muted"
              onPress={() => draftStore.setState({ energy: null })}
            />
          </View>
        )}
      </View>
      <View role="radiogroup" aria-label="Energy" className="flex-row gap-1.5">
        {ENERGY_LEVELS.map((level) => (
          <Touchable
            key={level}
            role="radio"
            label={`${ENERGY_LABELS[level]}, ${level} of 5`}
            aria-checked={level === energy}
            onPress={() => draftStore.setState({ energy: level === energy ? null : level })}
            className="h-11 flex-1 justify-end"
          >
            <View
              className={`rounded-[10px] border ${level <= (energy ?? 0) ? 'border-primary bg-primary' : 'border-hillFar bg-primaryTint'}`}
              style={{ height: 14 + level * 6 }}
            />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}
