import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { HelpNowButton } from '../resources/HelpNowButton';

interface ErrorScreenProps {
  title: string;
  message: string;
  /** The region chosen for crisis lines, if the database is readable. */
  regionCode?: string | null;
  onRetry(): void;
  /** Further actions, below Retry. */
  children?: ReactNode;
}

export function ErrorScreen({
  title,
  message,
  regionCode,
  onRetry,
  children,
}: ErrorScreenProps): ReactNode {
  return (
    <Screen>
      <View className="grow justify-center gap-3">
        <EmptyState mood={3} title={title} message={message}>
          <Button label="Retry" icon="refresh" onPress={onRetry} />
          {children}
        </EmptyState>
        <HelpNowButton regionCode={regionCode} />
      </View>
    </Screen>
  );
}
