import DateTimePicker from '@react-native-community/datetimepicker';
import { createContext, createElement, use, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

export type InlineCalendarProps = {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (date: Date) => void;
};

function NativeCalendar({ onChange, ...dateProps }: InlineCalendarProps): ReactElement {
  const { colors } = useTheme();

  return (
    <DateTimePicker
      {...dateProps}
      testID="date-picker"
      display={dateProps.mode === 'date' ? 'inline' : 'spinner'}
      accentColor={colors.buttonFill}
      onValueChange={(_, date) => onChange(date)}
      style={styles.calendar}
    />
  );
}

/** The component that draws the calendar or the time wheel. An entry point for a platform without the native one provides its own. */
export const CalendarContext = createContext<ComponentType<InlineCalendarProps>>(NativeCalendar);

export function InlineCalendar(props: InlineCalendarProps): ReactElement {
  return createElement(use(CalendarContext), props);
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
