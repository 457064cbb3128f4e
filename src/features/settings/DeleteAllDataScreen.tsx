import type { ReactNode } from 'react';

import { PageTitle } from '../../components/Headers';
import { Screen } from '../../components/Screen';

export function DeleteAllDataScreen(): ReactNode {
  return (
    <Screen>
      <PageTitle title="DeleteAllData" />
    </Screen>
  );
}
