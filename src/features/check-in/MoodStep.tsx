import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MoodPicker } from '../../components/MoodPicker';
import { useDraft, useDraftStore } from './draftStore';
import { MoodSky } from './MoodSky';
import { StepScreen } from './StepScreen';
import { TimeChip } from './TimeChip';

export function MoodStep(): ReactNode {
  const draftStore = useDraftStore();
  const mood = useDraft((draft) => draft.mood);
  const isInPast = useDraft((draft) => draft.time !== null);
  const title = isInPast ? 'How were you\nfeeling?' : 'How are you\nright now?';
  return (
    <StepScreen
      isHeroFlexible
      skyColor={mood ? `moodTint${mood}` : 'skyNeutral'}
      hero={<MoodSky title={title} mood={mood} />}
    >
      <View className="-mx-1.5">
        <MoodPicker
          label="Mood"
          selectedMood={mood}
          onSelect={(selectedMood) => draftStore.setState({ mood: selectedMood })}
        />
      </View>
      <View className="-mb-2 items-center">
        <TimeChip />
      </View>
    </StepScreen>
  );
}
