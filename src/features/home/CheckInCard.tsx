import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Landscape } from '../../components/artwork/Landscape';
import { MoodIcon } from '../../components/artwork/MoodIcon';
import { Sky } from '../../components/artwork/Sky';
import { Sun } from '../../components/artwork/Sun';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MoodPicker } from '../../components/MoodPicker';
import { Text } from '../../components/Text';
import type { CheckIn } from '../../domain/checkIn';
import { MOOD_LABELS } from '../../domain/mood';
import { getLocalTime } from '../../domain/recordedTime';
import { useLocale } from '../../hooks/useLocale';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useCheckInFlow } from '../check-in/useCheckInFlow';

/** The sky follows today's latest mood. Below it are the two ways into the check-in flow. */
export function CheckInCard({ latestCheckIn }: { latestCheckIn?: CheckIn }): ReactNode {
  const { formatTime } = useLocale();
  const { startCheckIn } = useCheckInFlow();
  const { isNarrow } = useScreenSize();
  const artworkSize = isNarrow ? 68 : 92;
  const mood = latestCheckIn?.mood;
  return (
    <Card>
      <View>
        <Sky color={mood ? `moodTint${mood}` : 'skyNeutral'} />
        <View className="flex-row gap-2 pl-4.5 pr-[7%] pt-2">
          <View className="flex-1 pb-6 pt-2.5">
            <Text variant="headline">
              {mood ? `Feeling ${MOOD_LABELS[mood].toLowerCase()}` : 'How are you\nright now?'}
            </Text>
            {latestCheckIn && (
              <Text variant="caption" color="textSecondary">
                {`Last check-in at ${formatTime(getLocalTime(latestCheckIn))}`}
              </Text>
            )}
          </View>
          <View>
            {mood ? <MoodIcon mood={mood} size={artworkSize} /> : <Sun size={artworkSize} />}
          </View>
        </View>
        <Landscape className="-mt-8" />
      </View>
      <View className="gap-3 px-2 pb-4 pt-2.5">
        <MoodPicker label="Check in with a mood" onSelect={startCheckIn} />
        <Button label="Check in" icon="add" onPress={() => startCheckIn()} className="mx-2" />
      </View>
    </Card>
  );
}
