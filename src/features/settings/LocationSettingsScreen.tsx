import type { ReactNode } from 'react';

import { PageTitle } from '../../components/Headers';
import { Screen } from '../../components/Screen';

export function LocationSettingsScreen(): ReactNode {
  return (
    <Screen>
      <PageTitle title="LocationSettings" />
    </Screen>
  );
}
