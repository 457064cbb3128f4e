import type { ReactNode } from 'react';

import { PageTitle } from '../../components/Headers';
import { Screen } from '../../components/Screen';

export function SelfCareScreen(): ReactNode {
  return (
    <Screen>
      <PageTitle title="Self-Care" />
    </Screen>
  );
}
