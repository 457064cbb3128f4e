import { useMemo, useState } from 'react';

import type { CheckInFilter } from '../../../db/checkInSearch';
import { useDatabase } from '../../../hooks/useDatabase';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { loadFirstPage, loadNextPage, toListItems, type ListItem } from './pages';

export function useListItems(filter: CheckInFilter): { items: ListItem[]; loadMore(): void } {
  const database = useDatabase();
  const firstPage = useDatabaseQuery(loadFirstPage, filter);
  const [state, setState] = useState({ firstPage, pages: firstPage });

  if (state.firstPage !== firstPage) {
    // After a commit the list is reloaded to its previous length, which keeps the scroll position.
    const previousCount = state.pages.filter === filter ? state.pages.checkIns.length : 0;
    const pages = loadNextPage(database, firstPage, previousCount - firstPage.checkIns.length);
    setState({ firstPage, pages });
  }

  return {
    items: useMemo(() => toListItems(state.pages), [state.pages]),
    loadMore: () =>
      setState((current) => ({ ...current, pages: loadNextPage(database, current.pages) })),
  };
}
