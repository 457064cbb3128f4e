import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { EMPTY_FILTER } from '../../../db/checkInSearch';
import { FilterBar, type FilterBarProps } from './FilterBar';
import { ListItemView } from './ListItemView';
import type { ListItem } from './pages';
import { useListItems } from './useListItems';

function renderItem({ item }: { item: ListItem }): ReactElement {
  return <ListItemView item={item} />;
}

function NoMatches({ onClear }: { onClear(): void }): ReactNode {
  return (
    <View aria-live="polite" className="px-5 pt-4">
      <EmptyState mood={3} title="No matches" message="Try other words, or fewer filters.">
        <Button label="Show all check-ins" variant="secondary" onPress={onClear} />
      </EmptyState>
    </View>
  );
}

export function ListView(props: FilterBarProps): ReactNode {
  // A keystroke shows in the field before its search runs.
  const { items, loadMore } = useListItems(useDeferredValue(props.filter));
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      // Anchoring a row would scroll the search field away when the results change.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<FilterBar {...props} />}
      ListEmptyComponent={<NoMatches onClear={() => props.onChange(EMPTY_FILTER)} />}
      ListFooterComponent={<View className="h-4" />}
    />
  );
}
