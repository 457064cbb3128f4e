import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconBadge } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { MAX_SLEEP_HOURS, SLEEP_STEP_HOURS } from '../../domain/checkIn';
import { useLocale } from '../../hooks/useLocale';
import { useSettings } from '../../hooks/useSettings';
import { ClearButton } from './ClearButton';
import { useDraft, useDraftStore } from './draftStore';

export function SleepField(): ReactNode {
  const { formatNumber } = useLocale();
  const { lastSleepHours } = useSettings();
  const draftStore = useDraftStore();
  const sleepHours = useDraft((draft) => draft.sleepHours);

  /** The first tap on either button enters the last value, so a usual night takes one tap. */
  function stepSleepHours(deltaHours: number): void {
    draftStore.setState({
      sleepHours: sleepHours === null ? lastSleepHours : sleepHours + deltaHours,
    });
  }

  return (
    <View className="min-h-15 flex-row flex-wrap content-center items-center justify-end gap-y-1 py-2">
      <View className="grow flex-row items-center gap-3">
        <IconBadge name="moon-outline" />
        <Text variant="bodyStrong">Sleep</Text>
        {sleepHours !== null && (
          <View className="-ml-3">
            <ClearButton
              label="Clear sleep"
              onPress={() => draftStore.setState({ sleepHours: null })}
            />
          </View>
        )}
      </View>
      <View className="flex-row items-center">
        <IconButton
          label="Less sleep"
          icon="remove"
          variant="tinted"
          isDisabled={sleepHours === 0}
          onPress={() => stepSleepHours(-SLEEP_STEP_HOURS)}
        />
        <Text aria-live="polite" variant="bodyStrong" className="min-w-14 px-1 text-center">
          {sleepHours === null ? '—' : `${formatNumber(sleepHours)} h`}
        </Text>
        <IconButton
          label="More sleep"
          icon="add"
          variant="tinted"
          isDisabled={sleepHours === MAX_SLEEP_HOURS}
          onPress={() => stepSleepHours(SLEEP_STEP_HOURS)}
        />
      </View>
    </View>
  );
}
