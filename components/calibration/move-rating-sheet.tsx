import type { ReactElement } from 'react';

import { getFieldProps, getTextFieldProps } from '@/components/forms/field-props';
import { BottomSheet, type SheetProps } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { RatingScale } from '@/components/ui/rating-scale';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { MAX_REASON_LENGTH } from '@/domain/calibration/calibration-contracts';
import type { OverallRating } from '@/domain/calibration/overall-rating';
import type { Cycle } from '@/domain/cycles/cycle';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import { getRatingLabel } from '@/domain/reviews/answers';
import { useMoveRatingForm } from '@/hooks/calibration/use-move-rating-form';

interface MoveRatingSheetProps extends Omit<SheetProps, 'title'> {
  cycle: Cycle;
  subject: DirectoryMember;
  current: OverallRating | undefined;
}

export function MoveRatingSheet({
  cycle,
  subject,
  current,
  ...sheetProps
}: MoveRatingSheetProps): ReactElement {
  const { form } = useMoveRatingForm({
    cycleId: cycle.id,
    subjectId: subject.id,
    current,
    onMoved: sheetProps.onClose,
  });
  const { ratingLabels } = cycle.settings;
  const name = getFirstName(subject);

  return (
    <BottomSheet
      {...sheetProps}
      title={`${name}’s overall rating`}
      footer={<Button label="Save rating" onPress={() => form.handleSubmit()} />}
    >
      <Text tone="secondary">
        {current
          ? `It’s now ${current.rating} · ${getRatingLabel(current.rating, ratingLabels)}.`
          : 'No manager gave a rating.'}
      </Text>
      <form.Field name="rating">
        {(field) => (
          <RatingScale
            label="New rating"
            minLabel={getRatingLabel(1, ratingLabels)}
            maxLabel={getRatingLabel(5, ratingLabels)}
            {...getFieldProps(field)}
          />
        )}
      </form.Field>
      <form.Field name="reason">
        {(field) => (
          <TextField
            label="Reason"
            hint={`Admins and whoever manages ${name} can read this. ${name} can’t.`}
            multiline
            characterLimit={MAX_REASON_LENGTH}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
    </BottomSheet>
  );
}
