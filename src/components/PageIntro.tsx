import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PageTitle } from './Headers';
import { Text } from './Text';

/** A large title with the sentence that explains it. */
export function PageIntro({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View className="mb-1 gap-1.5">
      <PageTitle title={title} />
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}
