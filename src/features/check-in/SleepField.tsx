import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconBadge } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { InlineButton } from '../../components/InlineButton';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MAX_SLEEP_HOURS, SLEEP_STEP_HOURS } from '../../domain/checkIn';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { useSettings } from '../../hooks/useSettings';
import { useDraft, useDraftStore } from './draftStore';

interface SleepStepperProps {
  sleepHours: number;
  onChange(sleepHours: number | null): void;
}

function SleepStepper({ sleepHours, onChange }: SleepStepperProps): ReactNode {
  const hoursText = useLocale().formatNumber(sleepHours);
  useAnnouncement(`${hoursText} hours`);
  return (
    <View className="flex-row flex-wrap items-center justify-end">
      <Touchable
        label="Clear sleep"
        onPress={() => onChange(null)}
        className="grow flex-row items-center gap-3 py-3"
      >
        <IconBadge name="moon-outline" />
        <View>
          <Text variant="bodyStrong">Sleep</Text>
          <Text variant="captionStrong" color="primary" className="underline">
            Clear
          </Text>
        </View>
      </Touchable>
      <View className="flex-row items-center py-2">
        <IconButton
          label="Less sleep"
          icon="remove"
          variant="tinted"
          isDisabled={sleepHours === 0}
          onPress={() => onChange(sleepHours - SLEEP_STEP_HOURS)}
        />
        <Text variant="bodyStrong" className="min-w-15 px-1.5 text-center">
          {`${hoursText} h`}
        </Text>
        <IconButton
          label="More sleep"
          icon="add"
          variant="tinted"
          isDisabled={sleepHours === MAX_SLEEP_HOURS}
          onPress={() => onChange(sleepHours + SLEEP_STEP_HOURS)}
        />
      </View>
    </View>
  );
}

/** Add enters the last value, so a usual night takes one tap. */
export function SleepField(): ReactNode {
  const { lastSleepHours } = useSettings();
  const draftStore = useDraftStore();
  const sleepHours = useDraft((draft) => draft.sleepHours);

  function setSleepHours(hours: number | null): void {
    draftStore.setState({ sleepHours: hours });
  }

  if (sleepHours !== null) return <SleepStepper sleepHours={sleepHours} onChange={setSleepHours} />;
  return (
    <ListRow
      icon="moon-outline"
      title="Sleep"
      isTitleStrong
      subtitle="Hours last night"
      trailing={
        <InlineButton label="Add sleep" text="Add" onPress={() => setSleepHours(lastSleepHours)} />
      }
    />
  );
}
