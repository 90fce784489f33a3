import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../device/datePicker';
import { calendarRange, dayOf } from './calendarDays';

/** Opens the system's dialog once: opening it on each render would undo the day that was tapped. */
export function AndroidDatePicker(props: DatePickerProps) {
  const options = useEffectEvent(() => ({
    ...calendarRange(props),
    positiveButton: { label: props.labels.confirm },
    negativeButton: { label: props.labels.cancel },
  }));
  const answer = useEffectEvent((picked?: Date) =>
    picked ? props.onPick(dayOf(picked)) : props.onCancel(),
  );

  useEffect(() => {
    let mounted = true;
    const close = (picked?: Date) => mounted && answer(picked);
    DateTimePickerAndroid.open({
      ...options(),
      onValueChange: (_event, picked) => close(picked),
      onDismiss: () => close(),
      onError: () => close(),
    });
    return () => {
      mounted = false;
      DateTimePickerAndroid.dismiss('date').catch(console.warn);
    };
  }, []);

  return null;
}
