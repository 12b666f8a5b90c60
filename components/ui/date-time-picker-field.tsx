import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Field, type FieldProps } from '@/components/ui/field';
import { FieldButton } from '@/components/ui/field-button';
import { InlineCalendar, type InlineCalendarProps } from '@/components/ui/inline-calendar';

type DateTimePickerFieldProps = FieldProps &
  Omit<InlineCalendarProps, 'value'> & {
    valueText: string | undefined;
    placeholder: string;
    /** Returns the value that the picker opens on. */
    getInitialValue: () => Date;
    disabled?: boolean;
  };

/** A closed field that opens the platform's picker: a dialog on Android, and a sheet elsewhere. */
export function DateTimePickerField({
  mode,
  valueText,
  placeholder,
  getInitialValue,
  minimumDate,
  maximumDate,
  onChange,
  disabled,
  ...fieldProps
}: DateTimePickerFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [selectedValue, setSelectedValue] = useState(() => new Date());
  const pickerProps = { mode, minimumDate, maximumDate };

  function confirmValue(value: Date): void {
    setIsOpen(false);
    onChange(value);
  }

  function openPicker(): void {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerProps,
        value: getInitialValue(),
        onValueChange: (_, value) => confirmValue(value),
      });
      return;
    }
    setSelectedValue(getInitialValue());
    setIsOpen(true);
  }

  return (
    <Field {...fieldProps}>
      <FieldButton
        label={fieldProps.label}
        valueText={valueText}
        placeholder={placeholder}
        icon={mode === 'date' ? 'calendar-today' : 'schedule'}
        hasError={!!fieldProps.error}
        disabled={disabled}
        onPress={openPicker}
      />
      <BottomSheet
        visible={isOpen}
        title={fieldProps.label}
        onClose={() => setIsOpen(false)}
        footer={<Button label="Done" onPress={() => confirmValue(selectedValue)} />}
      >
        <InlineCalendar {...pickerProps} value={selectedValue} onChange={setSelectedValue} />
      </BottomSheet>
    </Field>
  );
}
