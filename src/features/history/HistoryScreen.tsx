import type { ReactNode } from 'react';

import { PageTitle } from '../../components/Headers';
import { Screen } from '../../components/Screen';

export function HistoryScreen(): ReactNode {
  return (
    <Screen>
      <PageTitle title="History" />
    </Screen>
  );
}
