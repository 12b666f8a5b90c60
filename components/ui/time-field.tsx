import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { DateTimePickerField } from '@/components/ui/date-time-picker-field';
import type { FieldProps } from '@/components/ui/field';

const DEFAULT_TIME = '10:00';
// A fixed date, because today may be one on which the clocks skip an hour.
const REFERENCE_DATE = '2020-01-15';

/** Every time is an 'HH:mm' string. */
type TimeFieldProps = FieldProps & { value: string | null; onChange: (value: string) => void };

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  return (
    <DateTimePickerField
      {...fieldProps}
      mode="time"
      valueText={value ?? undefined}
      placeholder="Add a time"
      getInitialValue={() => parseISO(`${REFERENCE_DATE}T${value ?? DEFAULT_TIME}`)}
      onChange={(date) => onChange(format(date, 'HH:mm'))}
    />
  );
}
