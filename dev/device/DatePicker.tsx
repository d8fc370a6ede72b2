import { Button, Sheet, type DatePickerProps } from '@lunas/app';
import { formatDate } from '@lunas/core';
import { useState, type JSX } from 'react';

export function DatePicker({
  title,
  confirmLabel,
  value,
  minDate,
  maxDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): JSX.Element {
  const [date, setDate] = useState(value);
  return (
    <Sheet title={title} isVisible onClose={onDismiss}>
      <input
        type="date"
        aria-label={title}
        min={minDate}
        max={maxDate}
        value={date}
        onChange={(event) => setDate(event.target.value)}
      />
      <Button
        label={confirmLabel}
        disabledReason={
          date >= minDate && date <= maxDate
            ? undefined
            : `Choose a date from ${formatDate(minDate)} to ${formatDate(maxDate)}.`
        }
        onPress={() => onConfirm(date)}
      />
    </Sheet>
  );
}
