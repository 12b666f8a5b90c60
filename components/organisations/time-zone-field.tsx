import { useState, type ReactElement } from 'react';

import { Field } from '@/components/ui/field';
import { FieldButton } from '@/components/ui/field-button';
import { describeTimeZone } from '@/domain/organisations/time-zone-search';

import { TimeZoneSheet } from './time-zone-sheet';

interface TimeZoneFieldProps {
  timeZone: string;
  onChange: (timeZone: string) => void;
  error?: string;
}

export function TimeZoneField({ timeZone, onChange, error }: TimeZoneFieldProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectTimeZone(selectedTimeZone: string): void {
    onChange(selectedTimeZone);
    setIsSheetVisible(false);
  }

  return (
    <>
      <Field label="Time zone" error={error}>
        <FieldButton
          label="Time zone"
          valueText={describeTimeZone(timeZone)}
          placeholder="Choose a time zone"
          icon="expand-more"
          hasError={!!error}
          onPress={() => setIsSheetVisible(true)}
        />
      </Field>
      <TimeZoneSheet
        visible={isSheetVisible}
        selectedTimeZone={timeZone}
        onSelect={selectTimeZone}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
