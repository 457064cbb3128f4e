import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { HelpNowButton } from '../resources/HelpNowButton';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry(): void;
  /** Further actions, below Retry. */
  children?: ReactNode;
}

export function ErrorScreen({ title, message, onRetry, children }: ErrorScreenProps): ReactNode {
  return (
    <Screen>
      <View className="grow justify-center gap-3">
        <EmptyState mood={3} title={title} message={message}>
          <Button label="Retry" icon="refresh" onPress={onRetry} />
          {children}
        </EmptyState>
        <HelpNowButton />
      </View>
    </Screen>
  );
}
