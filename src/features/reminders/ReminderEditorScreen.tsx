import type { ReactNode } from 'react';

import { PageTitle } from '../../components/Headers';
import { Screen } from '../../components/Screen';

export function ReminderEditorScreen(): ReactNode {
  return (
    <Screen>
      <PageTitle title="Reminder" />
    </Screen>
  );
}
