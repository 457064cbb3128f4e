import { searchCheckIns, type CheckInFilter } from '../../../db/checkInSearch';
import { getAverageMoodsByDate } from '../../../db/historyAggregates';
import type { LocalDate } from '../../../domain/calendar';
import type { StoredCheckIn } from '../../../domain/checkIn';
import type { Database } from '../../../services/database';

const PAGE_SIZE = 40;

/** The pages of the list that are loaded so far. */
interface LoadedPages {
  filter: CheckInFilter;
  checkIns: StoredCheckIn[];
  averageMoodsByDate: Map<LocalDate, number>;
  hasMore: boolean;
}

export type ListItem =
  | { type: 'day'; key: string; localDate: LocalDate; averageMood?: number }
  | { type: 'checkIn'; key: string; checkIn: StoredCheckIn; isFirst: boolean; isLast: boolean };

/** Returns `pages` with up to `limit` further check-ins. */
export function loadNextPage(
  database: Database,
  pages: LoadedPages,
  limit = PAGE_SIZE,
): LoadedPages {
  if (!pages.hasMore || limit <= 0) return pages;
  const { filter } = pages;
  const checkIns = searchCheckIns(database, filter, { limit, cursor: pages.checkIns.at(-1) });
  const localDates = checkIns.map(({ localDate }) => localDate);
  return {
    filter,
    checkIns: [...pages.checkIns, ...checkIns],
    averageMoodsByDate: new Map([
      ...pages.averageMoodsByDate,
      ...getAverageMoodsByDate(database, localDates),
    ]),
    hasMore: checkIns.length === limit,
  };
}

export function loadFirstPage(database: Database, filter: CheckInFilter): LoadedPages {
  const noPages = { filter, checkIns: [], averageMoodsByDate: new Map(), hasMore: true };
  return loadNextPage(database, noPages);
}

/** Returns the check-ins of `pages`, with a heading before each day's. */
export function toListItems({ checkIns, averageMoodsByDate }: LoadedPages): ListItem[] {
  return checkIns.flatMap((checkIn, index): ListItem[] => {
    const { id, localDate } = checkIn;
    const isFirst = checkIns[index - 1]?.localDate !== localDate;
    const isLast = checkIns[index + 1]?.localDate !== localDate;
    const row: ListItem = { type: 'checkIn', key: id, checkIn, isFirst, isLast };
    const averageMood = averageMoodsByDate.get(localDate);
    return isFirst ? [{ type: 'day', key: localDate, localDate, averageMood }, row] : [row];
  });
}
