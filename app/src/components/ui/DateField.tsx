import { formatDate, type IsoDate } from '@lunas/core';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../runtime';
import type { FieldFrameProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldFrameProps {
  /** Empty until a date is chosen; the picker then opens at `maxDate`. */
  value: IsoDate;
  minDate: IsoDate;
  maxDate: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function DateField({
  value,
  minDate,
  maxDate,
  onChange,
  ...frameProps
}: DateFieldProps): JSX.Element {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...frameProps}
        text={value ? formatDate(value) : t('common.chooseDate')}
        isPlaceholder={!value}
        icon={Calendar}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={frameProps.label}
          confirmLabel={t('common.done')}
          value={value || maxDate}
          minDate={minDate}
          maxDate={maxDate}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
