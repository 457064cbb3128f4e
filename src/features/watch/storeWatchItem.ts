import { findCheckIn, upsertCheckIn } from '../../db/checkIns';
import { getSettings } from '../../db/settings';
import { insertWatchReceipt } from '../../db/watchReceipts';
import { EMPTY_LOCATION, type CheckIn } from '../../domain/checkIn';
import type { Database } from '../../services/database';
import type { WatchItem } from './messages';

function isBeforeDataDeletion(database: Database, item: WatchItem, now: Date): boolean {
  const { dataDeletedAt } = getSettings(database);
  if (dataDeletedAt === null) return false;
  const deletedAtMs = Date.parse(dataDeletedAt);
  // A deletion time in the future comes from a wrong clock, and would drop every new item.
  return Date.parse(item.createdAt) <= deletedAtMs && deletedAtMs <= now.getTime();
}

/** Inserts and returns the check-in for `item`, or returns null if `item` must change nothing. */
export function storeWatchItem(database: Database, item: WatchItem, now: Date): CheckIn | null {
  if (isBeforeDataDeletion(database, item, now)) return null;
  const isFirstDelivery = insertWatchReceipt(database, item.checkInId);
  // upsertCheckIn would overwrite a check-in that has this id but no receipt.
  if (!isFirstDelivery || findCheckIn(database, item.checkInId)) return null;

  const createdAt = new Date(Math.min(Date.parse(item.createdAt), now.getTime())).toISOString();
  const checkIn: CheckIn = {
    id: item.checkInId,
    createdAt,
    updatedAt: createdAt,
    timeZoneOffsetMinutes: item.timeZoneOffsetMinutes,
    mood: item.mood,
    triggerIds: item.triggerIds,
    note: '',
    energy: null,
    sleepHours: null,
    steps: null,
    ...EMPTY_LOCATION,
    source: 'watch',
  };
  upsertCheckIn(database, checkIn);
  return checkIn;
}
