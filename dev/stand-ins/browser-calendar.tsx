import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import type { InlineCalendarProps } from '@/components/ui/inline-calendar';

function formatInputValue(date: Date | undefined): string | undefined {
  return date && format(date, 'yyyy-MM-dd');
}

/** The browser's date or time input, because the native picker draws nothing on the web. */
export function BrowserCalendar({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: InlineCalendarProps): ReactElement {
  if (mode === 'time') {
    return (
      <input
        type="time"
        aria-label="Clock"
        required
        defaultValue={format(value, 'HH:mm')}
        onChange={({ target }) =>
          target.validity.valid && onChange(parseISO(`${formatInputValue(value)}T${target.value}`))
        }
      />
    );
  }
  return (
    <input
      type="date"
      aria-label="Calendar"
      required
      defaultValue={formatInputValue(value)}
      min={formatInputValue(minimumDate)}
      max={formatInputValue(maximumDate)}
      onChange={({ target }) => target.validity.valid && onChange(parseISO(target.value))}
    />
  );
}
