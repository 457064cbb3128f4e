import { useFocusEffect, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { BackButton, HeaderBar } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StepIndicator } from '../../components/StepIndicator';
import type { CheckInParamList } from '../../navigation/routes';
import { STEPS } from './draft';
import { useDraft, useDraftStore } from './draftStore';
import { useSaveDraft } from './useSaveDraft';

type StepScreenProps = Omit<ComponentProps<typeof Screen>, 'header' | 'footer'>;

/** The frame of each step: progress and Close above, Next and Save below. */
export function StepScreen(props: StepScreenProps): ReactNode {
  const navigation = useNavigation<NativeStackNavigationProp<CheckInParamList>>();
  const step = useRoute<RouteProp<CheckInParamList>>().name;
  const draftStore = useDraftStore();
  const isMoodMissing = useDraft((draft) => draft.mood === null);
  const saveDraft = useSaveDraft();
  useFocusEffect(useCallback(() => draftStore.setState({ step }), [draftStore, step]));

  const stepIndex = STEPS.indexOf(step);
  const nextStep = STEPS[stepIndex + 1];
  const closeButton = (
    <IconButton label="Close" icon="close" onPress={() => navigation.getParent()?.goBack()} />
  );
  return (
    <Screen
      {...props}
      header={
        <HeaderBar
          leading={stepIndex === 0 ? closeButton : <BackButton />}
          trailing={stepIndex > 0 && closeButton}
        >
          <StepIndicator stepNumber={stepIndex + 1} stepCount={STEPS.length} />
        </HeaderBar>
      }
      footer={
        <View className="flex-row gap-2.5">
          {nextStep && (
            <Button
              label="Next"
              variant="secondary"
              isDisabled={isMoodMissing}
              onPress={() => navigation.navigate(nextStep)}
              className="flex-1"
            />
          )}
          <Button label="Save" isDisabled={isMoodMissing} onPress={saveDraft} className="flex-1" />
        </View>
      }
    />
  );
}
