import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PickerSheet } from '../components/PickerSheet';
import { useServices } from '../hooks/useServices';
import type { DateTimePickerProps } from '../services/dateTimePicker';
import { fromPickerDate, toPickerDates } from './pickerValues';

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  const { title, mode, onConfirm, onCancel } = props;
  const timeZone = useServices().clock.getTimeZone();
  const [value, setValue] = useState(props.value);
  return (
    <PickerSheet title={title} onConfirm={() => onConfirm(value)} onCancel={onCancel}>
      <View className="items-center">
        <NativeDateTimePicker
          {...toPickerDates({ ...props, value }, timeZone)}
          mode={mode}
          display="spinner"
          timeZoneName={timeZone}
          onValueChange={(_event, date) => setValue(fromPickerDate(date, mode, timeZone))}
        />
      </View>
    </PickerSheet>
  );
}
