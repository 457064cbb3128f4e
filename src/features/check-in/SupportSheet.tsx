import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { MoodBadge } from '../../components/artwork/MoodIcon';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useLocalDate } from '../../hooks/useClockValue';
import type { DraftStore } from './draftStore';
import { useLatestDraft } from './LatestDraftProvider';

function DraftSupportSheet({ draftStore }: { draftStore: DraftStore }): ReactNode {
  const navigation = useNavigation();
  const today = useLocalDate();
  const mood = useStore(draftStore, (draft) =>
    draft.supportOfferDate === today ? draft.mood : null,
  );

  const closeSheet = useCallback(
    () => draftStore.setState({ supportOfferDate: null }),
    [draftStore],
  );
  useEffect(() => navigation.addListener('blur', closeSheet), [closeSheet, navigation]);

  function openTab(screen: 'SelfCare' | 'Resources'): void {
    closeSheet();
    navigation.navigate('Tabs', { screen });
  }

  if (mood === null) return null;
  return (
    <Sheet
      title="That sounds hard"
      message="One small thing from your list might help."
      artwork={<MoodBadge mood={mood} size={72} />}
      onClose={closeSheet}
    >
      <Button label="Open Self-Care Checklist" onPress={() => openTab('SelfCare')} />
      <Button
        label="Find someone to talk to"
        variant="secondary"
        onPress={() => openTab('Resources')}
      />
      <Button label="Not now" variant="plain" onPress={closeSheet} />
    </Sheet>
  );
}

/** Offers support after a low mood has been saved for today. */
export function SupportSheet(): ReactNode {
  const draftStore = useStore(useLatestDraft(), (state) => state.draftStore);
  return draftStore && <DraftSupportSheet draftStore={draftStore} />;
}
