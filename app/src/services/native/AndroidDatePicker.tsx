import { toIsoDate, toLocalNoon } from '@lunas/core';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../Services';

/** Opens the dialog once: opening it again on a render would reset its selection. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const handleConfirm = useEffectEvent((date: Date) =>
    props.onConfirm(toIsoDate(date))
  );
  const handleDismiss = useEffectEvent(() => props.onDismiss());
  const getDialogOptions = useEffectEvent(() => ({
    value: toLocalNoon(props.value),
    minimumDate: toLocalNoon(props.minDate),
    maximumDate: toLocalNoon(props.maxDate),
    positiveButton: { label: props.confirmLabel },
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode: 'date',
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
