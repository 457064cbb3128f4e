import type { ReactNode } from 'react';

import { PageTitle } from '../../components/Headers';
import { Screen } from '../../components/Screen';

export function PasscodeEntryScreen(): ReactNode {
  return (
    <Screen>
      <PageTitle title="Passcode" />
    </Screen>
  );
}
