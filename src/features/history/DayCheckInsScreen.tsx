import type { ReactNode } from 'react';

import { PageTitle } from '../../components/Headers';
import { Screen } from '../../components/Screen';

export function DayCheckInsScreen(): ReactNode {
  return (
    <Screen>
      <PageTitle title="Day" />
    </Screen>
  );
}
