import type { ReactNode } from 'react';

import { PageTitle } from '../../components/Headers';
import { Screen } from '../../components/Screen';

export function ResourcesScreen(): ReactNode {
  return (
    <Screen>
      <PageTitle title="Resources" />
    </Screen>
  );
}
