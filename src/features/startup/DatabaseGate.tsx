import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { showErrorToast } from '../../hooks/toasts';
import { DatabaseContext } from '../../hooks/useDatabase';
import { useServices } from '../../hooks/useServices';
import { openJournal, type StartupResult } from './openJournal';
import { StartupErrorScreen } from './StartupErrorScreen';

/** Renders `children` once the database is open and migrated. */
export function DatabaseGate({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [result, setResult] = useState<StartupResult | null>(null);

  useEffect(() => {
    openJournal(services).then(setResult);
  }, [services]);

  useEffect(() => {
    if (result) services.lifecycle.hideSplashScreen();
  }, [result, services]);

  async function retryOpening(): Promise<void> {
    const retryResult = await openJournal(services);
    setResult(retryResult);
    if ('failure' in retryResult) showErrorToast('Your journal still won’t open.');
  }

  async function resetDatabase(): Promise<void> {
    try {
      await services.databaseStorage.deleteDatabase();
    } catch {
      showErrorToast('Couldn’t erase the journal. Please try again.');
      return;
    }
    await retryOpening();
  }

  if (!result) return null;
  if ('failure' in result) {
    return (
      <StartupErrorScreen failure={result.failure} onRetry={retryOpening} onReset={resetDatabase} />
    );
  }
  return <DatabaseContext value={result.database}>{children}</DatabaseContext>;
}
