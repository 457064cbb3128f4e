import type { InitialState, NavigationState } from '@react-navigation/native';
import { useState } from 'react';

import { STEPS, type Draft } from '../features/check-in/draft';
import { useLatestDraft } from '../features/check-in/LatestDraftProvider';
import { useOpenEditors } from '../hooks/useEditorInput';

interface ResumedNavigation {
  initialState: InitialState | undefined;
  onStateChange(state: NavigationState | undefined): void;
}

function listDraftRoutes({ id, original, step }: Draft): InitialState['routes'] {
  const stepRoutes = STEPS.slice(0, STEPS.indexOf(step) + 1).map((name) => ({ name }));
  return [
    ...(original ? [{ name: 'CheckInDetail', params: { checkInId: id } }] : []),
    { name: 'CheckInFlow', state: { routes: stepRoutes } },
  ];
}

/** Returns the container props that reopen, on top of Home, the input that the lock interrupted. */
export function useResumedNavigation(): ResumedNavigation {
  const latestDraft = useLatestDraft();
  const openEditors = useOpenEditors();
  const [containerProps] = useState<ResumedNavigation>(() => {
    const draft = latestDraft.getState().draftStore?.getState();
    const routes = [
      ...[...openEditors.values()].map(({ route }) => route),
      ...(draft?.status === 'open' ? listDraftRoutes(draft) : []),
    ];
    return {
      initialState: routes.length > 0 ? { routes: [{ name: 'Tabs' }, ...routes] } : undefined,
      onStateChange(state) {
        for (const key of openEditors.keys()) {
          if (!state?.routes.some((route) => route.key === key)) openEditors.delete(key);
        }
      },
    };
  });
  return containerProps;
}
