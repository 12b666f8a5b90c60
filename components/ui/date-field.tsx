import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { DateTimePickerField } from '@/components/ui/date-time-picker-field';
import type { FieldProps } from '@/components/ui/field';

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
  ...fieldProps
}: DateFieldProps): ReactElement {
  const minimumDate = minDate ? parseISO(minDate) : undefined;
  const maximumDate = maxDate ? parseISO(maxDate) : undefined;

  function getInitialDate(): Date {
    const currentDate = value ? parseISO(value) : new Date();
    const earliestDate = minimumDate && minimumDate > currentDate ? minimumDate : currentDate;
    return maximumDate && maximumDate < earliestDate ? maximumDate : earliestDate;
  }

  return (
    <DateTimePickerField
      {...fieldProps}
      mode="date"
      valueText={value ? format(parseISO(value), 'EEE d MMM yyyy') : undefined}
      placeholder="Choose a date"
      getInitialValue={getInitialDate}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onChange={(date) => onChange(format(date, 'yyyy-MM-dd'))}
    />
  );
}
