import type { ReactNode } from 'react';

import { PageTitle } from '../../components/Headers';
import { Screen } from '../../components/Screen';

export function HiddenResourcesScreen(): ReactNode {
  return (
    <Screen>
      <PageTitle title="Hidden" />
    </Screen>
  );
}
