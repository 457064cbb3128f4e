import type { ReactNode } from 'react';

import { PageTitle } from '../../components/Headers';
import { Screen } from '../../components/Screen';

export function CheckInDetailScreen(): ReactNode {
  return (
    <Screen>
      <PageTitle title="Check-in" />
    </Screen>
  );
}
