import type { ReactNode } from 'react';

import { PageTitle } from '../../components/Headers';
import { Screen } from '../../components/Screen';

export function AboutScreen(): ReactNode {
  return (
    <Screen>
      <PageTitle title="About" />
    </Screen>
  );
}
