import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import { DEFAULT_RATING_LABELS } from '@/domain/reviews/answers';

interface RatingLabelFieldsProps {
  /** Null for the standard labels. */
  labels: string[] | null;
  onChange: (labels: string[] | null) => void;
  getError: (index: number) => string | undefined;
}

export function RatingLabelFields({ labels, onChange, getError }: RatingLabelFieldsProps): ReactElement {
  return (
    <>
      <ListGroup>
        <SwitchRow
          title="Your own rating labels"
          subtitle={
            labels
              ? undefined
              : `The standard ones run from “${DEFAULT_RATING_LABELS[0]}” to “${DEFAULT_RATING_LABELS.at(-1)}”`
          }
          value={labels !== null}
          onValueChange={(isOn) => onChange(isOn ? DEFAULT_RATING_LABELS : null)}
        />
      </ListGroup>
      {labels?.map((label, index) => (
        <TextField
          key={index}
          label={`Label for ${index + 1}`}
          value={label}
          onChangeText={(text) =>
            onChange(labels.map((other, otherIndex) => (otherIndex === index ? text : other)))
          }
          error={getError(index)}
        />
      ))}
    </>
  );
}
