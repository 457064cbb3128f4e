import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { CheckInFlow } from '../features/check-in/CheckInFlow';
import { DetailsStep } from '../features/check-in/DetailsStep';
import { MoodStep } from '../features/check-in/MoodStep';
import { TriggerStep } from '../features/check-in/TriggerStep';
import type { CheckInParamList } from './routes';

const Stack = createNativeStackNavigator<CheckInParamList>();

export function CheckInNavigator(): ReactNode {
  return (
    <CheckInFlow>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="MoodStep" component={MoodStep} />
        <Stack.Screen name="TriggerStep" component={TriggerStep} />
        <Stack.Screen name="DetailsStep" component={DetailsStep} />
      </Stack.Navigator>
    </CheckInFlow>
  );
}
