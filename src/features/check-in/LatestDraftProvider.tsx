import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { DraftStore } from './draftStore';

type LatestDraft = StoreApi<{ draftStore: DraftStore | null }>;

const LatestDraftContext = createContext<LatestDraft | null>(null);

/** Holds the most recent draft outside the navigator, so that it survives the lock. */
export function LatestDraftProvider({ children }: PropsWithChildren): ReactNode {
  const [latestDraft] = useState<LatestDraft>(() =>
    createStore<{ draftStore: DraftStore | null }>(() => ({ draftStore: null })),
  );
  return <LatestDraftContext value={latestDraft}>{children}</LatestDraftContext>;
}

export function useLatestDraft(): LatestDraft {
  return useRequiredContext(LatestDraftContext, 'LatestDraftContext');
}
