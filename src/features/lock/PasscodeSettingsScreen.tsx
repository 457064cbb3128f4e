import type { ReactNode } from 'react';

import { PageTitle } from '../../components/Headers';
import { Screen } from '../../components/Screen';

export function PasscodeSettingsScreen(): ReactNode {
  return (
    <Screen>
      <PageTitle title="Passcode" />
    </Screen>
  );
}
