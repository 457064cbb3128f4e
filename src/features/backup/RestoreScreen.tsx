import type { ReactNode } from 'react';

import { PageTitle } from '../../components/Headers';
import { Screen } from '../../components/Screen';

export function RestoreScreen(): ReactNode {
  return (
    <Screen>
      <PageTitle title="Restore" />
    </Screen>
  );
}
