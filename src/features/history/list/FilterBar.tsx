import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import type { CheckInFilter } from '../../../db/checkInSearch';
import { listTriggers } from '../../../db/triggers';
import { MOOD_LABELS, MOODS } from '../../../domain/mood';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import type { HistoryBounds } from '../historyBounds';
import { useHistoryFormatter } from '../useHistoryFormatter';
import { ChoiceSheet, type Choice } from './ChoiceSheet';
import { DateFilterSheet } from './DateFilterSheet';
import { FilterChip } from './FilterChip';

const MOOD_CHOICES = MOODS.map((value) => ({ value, label: MOOD_LABELS[value] }));

export interface FilterBarProps extends HistoryBounds {
  filter: CheckInFilter;
  onChange(filter: CheckInFilter): void;
}

/** Returns null if `values` is empty. A trigger can be deleted while it is one of `values`. */
function describeValues<Value>(choices: Choice<Value>[], values: Value[]): string | null {
  if (values.length === 0) return null;
  const labels = choices.filter(({ value }) => values.includes(value)).map(({ label }) => label);
  return labels.join(', ') || 'Deleted trigger';
}

export function FilterBar({ filter, firstDate, latestDate, onChange }: FilterBarProps): ReactNode {
  const { formatDateRange } = useHistoryFormatter();
  const [openSheet, setOpenSheet] = useState<'mood' | 'trigger' | 'date' | null>(null);
  const triggerChoices = useDatabaseQuery(listTriggers)
    .filter(({ id, useCount }) => useCount > 0 || filter.triggerIds.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));
  const closeSheet = (): void => setOpenSheet(null);

  function changeFilter(changes: Partial<CheckInFilter>): void {
    closeSheet();
    onChange({ ...filter, ...changes });
  }

  return (
    <View className="-mb-2 gap-1.5 px-5 pt-1">
      <TextField
        label="Search"
        isLabelHidden
        icon="search"
        placeholder="Notes, triggers and places"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={filter.searchText}
        onChangeText={(searchText) => changeFilter({ searchText })}
        trailing={
          filter.searchText !== '' && (
            <IconButton
              label="Clear search"
              icon="close-circle"
              variant="muted"
              onPress={() => changeFilter({ searchText: '' })}
            />
          )
        }
      />
      <View className="flex-row flex-wrap gap-x-2">
        <FilterChip
          name="Mood"
          valueText={describeValues(MOOD_CHOICES, filter.moods)}
          onOpen={() => setOpenSheet('mood')}
          onClear={() => changeFilter({ moods: [] })}
        />
        <FilterChip
          name="Trigger"
          valueText={describeValues(triggerChoices, filter.triggerIds)}
          onOpen={() => setOpenSheet('trigger')}
          onClear={() => changeFilter({ triggerIds: [] })}
        />
        <FilterChip
          name="Date"
          valueText={filter.dateRange && formatDateRange(filter.dateRange)}
          onOpen={() => setOpenSheet('date')}
          onClear={() => changeFilter({ dateRange: null })}
        />
      </View>
      {openSheet === 'mood' && (
        <ChoiceSheet
          title="Filter by mood"
          message="Show check-ins with any of these."
          choices={MOOD_CHOICES}
          initialValues={filter.moods}
          onConfirm={(moods) => changeFilter({ moods })}
          onCancel={closeSheet}
        />
      )}
      {openSheet === 'trigger' && (
        <ChoiceSheet
          title="Filter by trigger"
          message={
            triggerChoices.length > 0
              ? 'Show check-ins with any of these.'
              : 'Triggers appear here once you add one to a check-in.'
          }
          choices={triggerChoices}
          initialValues={filter.triggerIds}
          onConfirm={(triggerIds) => changeFilter({ triggerIds })}
          onCancel={closeSheet}
        />
      )}
      {openSheet === 'date' && (
        <DateFilterSheet
          initialRange={filter.dateRange ?? { startDate: firstDate, endDate: latestDate }}
          latestDate={latestDate}
          onConfirm={(dateRange) => changeFilter({ dateRange })}
          onCancel={closeSheet}
        />
      )}
    </View>
  );
}
