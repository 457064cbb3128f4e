import type { ReactNode } from 'react';

import { PageTitle } from '../../components/Headers';
import { Screen } from '../../components/Screen';

export function ResourceCategoryScreen(): ReactNode {
  return (
    <Screen>
      <PageTitle title="Help" />
    </Screen>
  );
}
