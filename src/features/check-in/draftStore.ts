import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { Draft } from './draft';

/** Each draft has its own store, so a late reading reaches only the draft that requested it. */
export type DraftStore = StoreApi<Draft>;

export const DraftStoreContext = createContext<DraftStore | null>(null);

export function useDraftStore(): DraftStore {
  return useRequiredContext(DraftStoreContext, 'DraftStoreContext');
}

/** Returns `select` of the open flow's draft, and rerenders only when that value changes. */
export function useDraft<Value>(select: (draft: Draft) => Value): Value {
  return useStore(useDraftStore(), select);
}
