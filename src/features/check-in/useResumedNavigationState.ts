import type { InitialState } from '@react-navigation/native';
import { useState } from 'react';

import { STEPS, type Draft } from './draft';
import { useLatestDraft } from './LatestDraftProvider';

function createNavigationState({ id, original, step }: Draft): InitialState {
  const stepRoutes = STEPS.slice(0, STEPS.indexOf(step) + 1).map((name) => ({ name }));
  return {
    routes: [
      { name: 'Tabs' },
      ...(original ? [{ name: 'CheckInDetail', params: { checkInId: id } }] : []),
      { name: 'CheckInFlow', state: { routes: stepRoutes } },
    ],
  };
}

/** Returns the navigation state that reopens a draft which the lock interrupted. */
export function useResumedNavigationState(): InitialState | undefined {
  const latestDraft = useLatestDraft();
  const [navigationState] = useState(() => {
    const draft = latestDraft.getState().draftStore?.getState();
    return draft?.status === 'open' ? createNavigationState(draft) : undefined;
  });
  return navigationState;
}
