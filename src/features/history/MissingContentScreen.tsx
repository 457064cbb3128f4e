import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NavigationHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';

interface MissingContentScreenProps {
  headerTitle: string;
  title: string;
  message: string;
}

/** Replaces a pushed screen whose check-ins were deleted or moved while it was open. */
export function MissingContentScreen({
  headerTitle,
  title,
  message,
}: MissingContentScreenProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen header={<NavigationHeader title={headerTitle} />}>
      <EmptyState mood={3} title={title} message={message}>
        <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
