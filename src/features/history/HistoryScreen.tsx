import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PageTitle } from '../../components/Headers';
import { useEdgePadding } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EMPTY_FILTER } from '../../db/checkInSearch';
import { getJournalRange } from '../../db/checkIns';
import type { DateRange } from '../../domain/calendar';
import { useAnalytics } from '../../hooks/useAnalytics';
import { useLocalDate } from '../../hooks/useClockValue';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useCheckInFlow } from '../check-in/useCheckInFlow';
import { GraphView } from './graph/GraphView';
import { getHistoryBounds } from './historyBounds';
import { ListView } from './list/ListView';

const VIEW_OPTIONS = [
  { value: 'graph', label: 'Graph' },
  { value: 'list', label: 'List' },
] as const;

function EmptyHistory(): ReactNode {
  const { startCheckIn } = useCheckInFlow();
  return (
    <ScrollView contentContainerClassName="grow justify-center px-5 pb-[12%] pt-1">
      <EmptyState
        title="Your check-ins will appear here."
        message="After a few days you’ll start to see your own patterns."
      >
        <Button label="Check in" onPress={() => startCheckIn()} />
      </EmptyState>
    </ScrollView>
  );
}

export function HistoryScreen(): ReactNode {
  const analytics = useAnalytics();
  const padding = useEdgePadding();
  const today = useLocalDate();
  const historyRange = useDatabaseQuery(getJournalRange);
  const [view, setView] = useState<'graph' | 'list'>('graph');
  // The control answers the tap at once, and the heavier view follows.
  const shownView = useDeferredValue(view);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  useFocusEffect(useCallback(() => analytics.track('history_viewed'), [analytics]));

  const showTriggerInList = useCallback((triggerId: string, dateRange: DateRange) => {
    setFilter({ ...EMPTY_FILTER, triggerIds: [triggerId], dateRange });
    setView('list');
  }, []);

  const bounds = historyRange && getHistoryBounds(historyRange, today);
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: padding.top }}>
      <View className="px-5 py-2">
        <PageTitle
          title="History"
          trailing={
            <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
          }
        />
      </View>
      {!bounds && <EmptyHistory />}
      {/* Hidden, not unmounted, so that the period and scroll position survive a look at the list. */}
      {bounds && (
        <View className="flex-1" style={{ display: shownView === 'graph' ? 'flex' : 'none' }}>
          <GraphView {...bounds} onSelectTrigger={showTriggerInList} />
        </View>
      )}
      {bounds && shownView === 'list' && (
        <ListView {...bounds} filter={filter} onChange={setFilter} />
      )}
    </View>
  );
}
