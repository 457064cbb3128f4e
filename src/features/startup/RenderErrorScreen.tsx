import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { ErrorScreen } from './ErrorScreen';

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ErrorScreen
      title="Something went wrong"
      message="This screen couldn’t be shown. Nothing you saved has been changed."
      onRetry={() => resetErrorBoundary()}
    />
  );
}
