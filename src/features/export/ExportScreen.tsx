import type { ReactNode } from 'react';

import { PageTitle } from '../../components/Headers';
import { Screen } from '../../components/Screen';

export function ExportScreen(): ReactNode {
  return (
    <Screen>
      <PageTitle title="Export" />
    </Screen>
  );
}
