import type { Mood } from '../../src/domain/mood';
import type { RecordedTime } from '../../src/domain/recordedTime';
import type { Acknowledgement, WatchContext, WatchItem } from '../../src/features/watch/messages';

export interface QueueItem {
  checkIn: WatchItem;
  state: 'pending' | 'sent' | 'rejected';
}

export interface SimulatedWatchState extends WatchContext {
  /** The items that the watch holds on disk, oldest first. */
  items: QueueItem[];
  lastSavedItem: QueueItem | null;
}

/** Follows CheckInQueue.swift and PhoneConnection.swift in targets/watch. */
export interface SimulatedWatch {
  state: SimulatedWatchState;
  /** Returns the id of the new check-in. */
  saveCheckIn(mood: Mood, triggerIds: string[], time: RecordedTime): string;
  sendPendingItems(): void;
  receiveAcknowledgement(payload: string): void;
  receiveContext(payload: string): void;
  dismissDisplayedItem(): void;
  /** Calls `listener` after each change of `state`. Returns the function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
}

export function listPendingItems({ items }: SimulatedWatchState): QueueItem[] {
  return items.filter((item) => item.state === 'pending');
}

/** Returns the item whose state replaces the form until the user dismisses it. */
export function getDisplayedItem({ lastSavedItem, items }: SimulatedWatchState): QueueItem | null {
  return lastSavedItem ?? items.find((item) => item.state === 'rejected') ?? null;
}

export function createSimulatedWatch(sendToPhone: (payload: string) => void): SimulatedWatch {
  const state: SimulatedWatchState = { triggers: [], items: [], lastSavedItem: null };
  const listeners = new Set<() => void>();

  function updateState(changes: Partial<SimulatedWatchState>): void {
    Object.assign(state, changes);
    listeners.forEach((listener) => listener());
  }

  function listItemsExcept(checkInId: string): QueueItem[] {
    return state.items.filter((item) => item.checkIn.checkInId !== checkInId);
  }

  function sendPendingItems(): void {
    listPendingItems(state).forEach((item) => sendToPhone(JSON.stringify(item.checkIn)));
  }

  return {
    state,
    sendPendingItems,
    saveCheckIn(mood, triggerIds, time) {
      const checkIn = { checkInId: crypto.randomUUID(), mood, triggerIds, ...time };
      const item: QueueItem = { checkIn, state: 'pending' };
      updateState({ items: [...state.items, item], lastSavedItem: item });
      sendPendingItems();
      return checkIn.checkInId;
    },
    receiveAcknowledgement(payload) {
      const { checkInId, status }: Acknowledgement = JSON.parse(payload);
      const checkIn = state.items.find((item) => item.checkIn.checkInId === checkInId)?.checkIn;
      if (!checkIn) return;
      const item: QueueItem = { checkIn, state: status === 'accepted' ? 'sent' : 'rejected' };
      const otherItems = listItemsExcept(checkInId);
      const isLastSaved = state.lastSavedItem?.checkIn.checkInId === checkInId;
      updateState({
        items: item.state === 'sent' ? otherItems : [...otherItems, item],
        lastSavedItem: isLastSaved ? item : state.lastSavedItem,
      });
    },
    receiveContext(payload) {
      const { triggers }: WatchContext = JSON.parse(payload);
      updateState({ triggers });
    },
    dismissDisplayedItem() {
      const item = getDisplayedItem(state);
      updateState({
        items: item?.state === 'rejected' ? listItemsExcept(item.checkIn.checkInId) : state.items,
        lastSavedItem: null,
      });
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
