import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Field, type FieldProps } from '@/components/ui/field';
import { FieldButton } from '@/components/ui/field-button';
import { InlineCalendar } from '@/components/ui/inline-calendar';

/** Every date is a 'YYYY-MM-DD' string. */
type DateFieldProps = FieldProps & {
  value: string | null;
  onChange: (value: string) => void;
  minDate?: string;
  maxDate?: string;
  disabled?: boolean;
};

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  disabled,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [selectedDate, setSelectedDate] = useState(() => new Date());
  const minimumDate = minDate ? parseISO(minDate) : undefined;
  const maximumDate = maxDate ? parseISO(maxDate) : undefined;

  function confirmDate(date: Date): void {
    setIsOpen(false);
    onChange(format(date, 'yyyy-MM-dd'));
  }

  function openPicker(): void {
    const currentDate = value ? parseISO(value) : new Date();
    const earliestDate = minimumDate && minimumDate > currentDate ? minimumDate : currentDate;
    const initialDate = maximumDate && maximumDate < earliestDate ? maximumDate : earliestDate;

    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        value: initialDate,
        minimumDate,
        maximumDate,
        onValueChange: (_, date) => confirmDate(date),
      });
      return;
    }
    setSelectedDate(initialDate);
    setIsOpen(true);
  }

  return (
    <Field {...fieldProps}>
      <FieldButton
        label={fieldProps.label}
        valueText={value ? format(parseISO(value), 'EEE d MMM yyyy') : undefined}
        placeholder="Choose a date"
        icon="calendar-today"
        hasError={!!fieldProps.error}
        disabled={disabled}
        onPress={openPicker}
      />
      <BottomSheet
        visible={isOpen}
        title={fieldProps.label}
        onClose={() => setIsOpen(false)}
        footer={<Button label="Done" onPress={() => confirmDate(selectedDate)} />}
      >
        <InlineCalendar
          value={selectedDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={setSelectedDate}
        />
      </BottomSheet>
    </Field>
  );
}
