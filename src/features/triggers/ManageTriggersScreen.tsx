import type { ReactNode } from 'react';

import { PageTitle } from '../../components/Headers';
import { Screen } from '../../components/Screen';

export function ManageTriggersScreen(): ReactNode {
  return (
    <Screen>
      <PageTitle title="Manage triggers" />
    </Screen>
  );
}
