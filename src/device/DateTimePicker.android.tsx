import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { showErrorToast } from '../hooks/toasts';
import { useLocale } from '../hooks/useLocale';
import { useServices } from '../hooks/useServices';
import type { DateTimePickerProps } from '../services/dateTimePicker';
import { fromPickerDate, toPickerDates } from './pickerValues';

/** Uses the imperative API, because the library's component resets the dialog on each render. */
export function DateTimePicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const { clock } = useServices();
  const { uses24HourClock } = useLocale();
  const confirmValue = useEffectEvent(props.onConfirm);
  const cancelPicker = useEffectEvent(props.onCancel);

  const openDialog = useEffectEvent(() => {
    const timeZone = clock.getTimeZone();
    DateTimePickerAndroid.open({
      ...toPickerDates(props, timeZone),
      mode,
      is24Hour: uses24HourClock,
      timeZoneName: timeZone,
      onValueChange: (_event, date) => confirmValue(fromPickerDate(date, mode, timeZone)),
      onDismiss: () => cancelPicker(),
      onError() {
        showErrorToast(`Couldn’t open the ${mode} picker. Please try again.`);
        cancelPicker();
      },
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      // The dialog would stay above the lock screen. This rejects if the activity is already gone.
      DateTimePickerAndroid.dismiss(mode).catch(() => {});
    };
  }, [mode]);

  return null;
}
