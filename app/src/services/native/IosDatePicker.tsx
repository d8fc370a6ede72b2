import { toIsoDate, toLocalNoon } from '@lunas/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Sheet } from '../../components/ui';
import { colors } from '../../theme';
import type { DatePickerProps } from '../Services';

export function IosDatePicker({
  title,
  confirmLabel,
  value,
  minDate,
  maxDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): JSX.Element {
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Sheet title={title} isVisible onClose={onDismiss}>
      <DateTimePicker
        mode="date"
        display="spinner"
        // Day, month and Gregorian year, whatever the phone's region.
        locale="en-SG"
        themeVariant="dark"
        textColor={colors.text}
        value={toLocalNoon(selectedDate)}
        minimumDate={toLocalNoon(minDate)}
        maximumDate={toLocalNoon(maxDate)}
        onValueChange={(_event, date) => setSelectedDate(toIsoDate(date))}
        style={styles.picker}
      />
      <Button label={confirmLabel} onPress={() => onConfirm(selectedDate)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
