import type { ReactNode } from 'react';

import { PageTitle } from '../../components/Headers';
import { Screen } from '../../components/Screen';

export function HealthSettingsScreen(): ReactNode {
  return (
    <Screen>
      <PageTitle title="HealthSettings" />
    </Screen>
  );
}
