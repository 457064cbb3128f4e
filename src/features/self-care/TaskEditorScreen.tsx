import type { ReactNode } from 'react';

import { PageTitle } from '../../components/Headers';
import { Screen } from '../../components/Screen';

export function TaskEditorScreen(): ReactNode {
  return (
    <Screen>
      <PageTitle title="Task" />
    </Screen>
  );
}
