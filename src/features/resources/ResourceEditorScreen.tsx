import type { ReactNode } from 'react';

import { PageTitle } from '../../components/Headers';
import { Screen } from '../../components/Screen';

export function ResourceEditorScreen(): ReactNode {
  return (
    <Screen>
      <PageTitle title="Resource" />
    </Screen>
  );
}
