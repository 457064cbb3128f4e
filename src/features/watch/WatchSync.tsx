import { useCallback, useEffect, useEffectEvent, type ReactNode } from 'react';

import { listTriggers } from '../../db/triggers';
import { useDatabase } from '../../hooks/useDatabase';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useServices } from '../../hooks/useServices';
import type { Database } from '../../services/database';
import type { WatchTransport } from '../../services/watchTransport';
import type { WatchContext } from './messages';
import { receiveWatchMessage } from './receiveWatchMessage';

const WATCH_TRIGGER_COUNT = 6;

function getContextPayload(database: Database): string {
  const context: WatchContext = {
    triggers: listTriggers(database)
      .filter(({ isArchived }) => !isArchived)
      .slice(0, WATCH_TRIGGER_COUNT)
      .map(({ id, name }) => ({ id, name })),
  };
  return JSON.stringify(context);
}

function WatchConnection({ transport }: { transport: WatchTransport }): null {
  const { clock, health } = useServices();
  const database = useDatabase();
  const contextPayload = useDatabaseQuery(getContextPayload);
  const publishContext = useCallback(
    () => transport.publishContext(contextPayload),
    [transport, contextPayload],
  );
  const republishContext = useEffectEvent(publishContext);

  useEffect(
    () =>
      transport.subscribe({
        onMessage: (payload) =>
          receiveWatchMessage(payload, { database, clock, health, transport }),
        onAvailable: () => republishContext(),
      }),
    [database, clock, health, transport],
  );

  useEffect(publishContext, [publishContext]);
  // A context that is published before the session activates is lost, and activation has no event.
  useForegroundEffect(publishContext);

  return null;
}

/** Receives the watch's check-ins and keeps its trigger list current. */
export function WatchSync(): ReactNode {
  const { watchTransport } = useServices();
  return watchTransport && <WatchConnection transport={watchTransport} />;
}
