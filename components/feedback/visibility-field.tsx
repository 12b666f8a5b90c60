import type { ReactElement } from 'react';

import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Visibility } from '@/domain/feedback/feedback';

const LABEL = 'Who can read it?';

const OPTIONS = [
  { value: 'recipient', label: 'Only them' },
  { value: 'recipient_manager', label: 'Their manager too' },
] as const;

interface VisibilityFieldProps {
  value: Visibility;
  onChange: (visibility: Visibility) => void;
}

export function VisibilityField({ value, onChange }: VisibilityFieldProps): ReactElement {
  return (
    <Field label={LABEL}>
      <SegmentedControl accessibilityLabel={LABEL} options={OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
