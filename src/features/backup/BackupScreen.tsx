import type { ReactNode } from 'react';

import { PageTitle } from '../../components/Headers';
import { Screen } from '../../components/Screen';

export function BackupScreen(): ReactNode {
  return (
    <Screen>
      <PageTitle title="Back up" />
    </Screen>
  );
}
