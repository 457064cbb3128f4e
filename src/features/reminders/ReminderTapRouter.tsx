import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useCheckInFlow } from '../check-in/useCheckInFlow';
import { useNotificationState } from './ReminderProvider';

/** Opens the screen of a tapped reminder. It is mounted only while the app is unlocked. */
export function ReminderTapRouter(): null {
  const navigation = useNavigation();
  const { startCheckIn } = useCheckInFlow();
  const { tappedKind, clearTap } = useNotificationState();

  const routeTap = useEffectEvent(() => {
    clearTap();
    if (tappedKind === 'checkin') startCheckIn();
    // Popping lets the DiscardGuard of an open draft or editor ask first.
    else navigation.dispatch(StackActions.popTo('Tabs', { screen: 'SelfCare' }));
  });

  useEffect(() => {
    if (tappedKind !== null) routeTap();
  }, [tappedKind]);

  return null;
}
