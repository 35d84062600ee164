import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef, useState } from 'react';
import { Button, Platform, View } from 'react-native';

import { parseCalendarDate, toCalendarDate } from '../../domain/dates';
import type { DatePickerProps } from '../DeviceServices';

function getDateRange({ minDate, maxDate }: DatePickerProps) {
  return {
    minimumDate: minDate ? parseCalendarDate(minDate) : undefined,
    maximumDate: maxDate ? parseCalendarDate(maxDate) : undefined,
  };
}

/** Opens the system dialog once, on mount. */
function AndroidDatePicker(props: DatePickerProps) {
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(propsRef.current.initialDate),
      ...getDateRange(propsRef.current),
      onValueChange: (_event, date) => propsRef.current.onConfirm(toCalendarDate(date)),
      onDismiss: () => propsRef.current.onCancel(),
    });
  }, []);
  return null;
}

/** Shows the system wheels under the field. */
function IosDatePicker(props: DatePickerProps) {
  const [date, setDate] = useState(() => parseCalendarDate(props.initialDate));
  return (
    <View>
      <DateTimePicker
        accessibilityLabel={props.label}
        mode="date"
        display="spinner"
        value={date}
        {...getDateRange(props)}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
      />
      <Button title="Done" onPress={() => props.onConfirm(toCalendarDate(date))} />
    </View>
  );
}

export function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}
