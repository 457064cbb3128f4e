import { vars } from 'nativewind';
import { useEffect, useReducer, type ReactNode } from 'react';
import { View } from 'react-native';

import { Switch } from '../../src/components/Switch';
import { Text } from '../../src/components/Text';
import { getCurrentTime } from '../../src/services/clock';
import { dark } from '../../src/theme/colors.json';
import type { FakeServices } from '../../test/fakes/createFakeServices';
import { getDisplayedItem, listPendingItems } from '../../test/fakes/simulatedWatch';
import { WatchForm } from './watch/WatchForm';
import { WatchResult } from './watch/WatchResult';

/** watchOS is always dark, on black, whatever the theme of the page. */
const WATCH_COLORS = vars(
  Object.fromEntries(
    Object.entries({ ...dark, background: 'black' }).map(([token, color]) => [
      `--color-${token}`,
      color,
    ]),
  ),
);

export function WatchSimulator({ services }: { services: FakeServices }): ReactNode {
  const { watchTransport, clock } = services;
  const { watch } = watchTransport;
  const copyState = (): typeof watchTransport.state => ({ ...watchTransport.state });
  const [state, refreshState] = useReducer(copyState, undefined, copyState);
  useEffect(() => {
    refreshState();
    return watch.subscribe(refreshState);
  }, [watch]);
  const displayedItem = getDisplayedItem(state);

  return (
    <View role="group" aria-label="Watch" className="w-[240px] items-center gap-3">
      <View style={WATCH_COLORS} className="items-center">
        <View className="h-8 w-32 rounded-t-inner bg-hillFar" />
        <View className="absolute -right-1.5 top-22 h-10 w-4 rounded-[5px] bg-controlTrack" />
        <View className="h-[254px] w-[210px] overflow-hidden rounded-[54px] border-[6px] border-controlTrack bg-background">
          {displayedItem ? (
            <WatchResult item={displayedItem} onDone={watch.dismissDisplayedItem} />
          ) : (
            <WatchForm
              triggers={state.triggers}
              pendingCount={listPendingItems(state).length}
              onSave={(mood, ids) => watch.saveCheckIn(mood, ids, getCurrentTime(clock))}
            />
          )}
        </View>
        <View className="h-8 w-32 rounded-b-inner bg-hillFar" />
      </View>
      <View className="flex-row items-center gap-3">
        <Text variant="smallStrong">Phone reachable</Text>
        <Switch
          label="Phone reachable"
          isOn={state.isReachable}
          onChange={(isReachable) => {
            watchTransport.setReachable(isReachable);
            refreshState();
          }}
        />
      </View>
      <Text variant="caption" color="textSecondary" className="-mt-2 text-center">
        Scroll the watch for triggers and Save.
      </Text>
    </View>
  );
}
