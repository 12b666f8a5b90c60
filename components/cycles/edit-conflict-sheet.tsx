import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import type { CycleInput } from '@/domain/cycles/cycle-input';
import { describeCycleSettings } from '@/domain/cycles/describe-cycle-settings';
import { formatLongCalendarDate } from '@/domain/dates/format-date';
import { formatCount } from '@/domain/text/format-count';

const FIELD_DESCRIPTIONS: Record<
  keyof CycleInput,
  { title: string; describe: (input: CycleInput) => string }
> = {
  name: { title: 'Their name', describe: ({ name }) => name },
  startDate: { title: 'Their start date', describe: ({ startDate }) => formatLongCalendarDate(startDate) },
  dueDate: { title: 'Their due date', describe: ({ dueDate }) => formatLongCalendarDate(dueDate) },
  settings: { title: 'Their settings', describe: ({ settings }) => describeCycleSettings(settings) },
  questions: {
    title: 'Their questions',
    describe: ({ questions }) => questions.map(({ prompt }, index) => `${index + 1}. ${prompt}`).join('\n'),
  },
  participantIds: {
    title: 'Their participants',
    describe: ({ participantIds }) => formatCount(participantIds.length, 'person', 'people'),
  },
};

interface EditConflictSheetProps {
  /** Null hides the sheet. */
  fields: readonly (keyof CycleInput)[] | null;
  /** The other admin's version. */
  saved: CycleInput;
  onOverwrite: () => unknown;
  onDiscard: () => void;
  onClose: () => void;
}

export function EditConflictSheet({
  fields,
  saved,
  onOverwrite,
  onDiscard,
  onClose,
}: EditConflictSheetProps): ReactElement {
  return (
    <ConfirmSheet
      visible={fields !== null}
      title="Another admin changed this too"
      message="Nothing is saved yet. If you save yours, it replaces theirs where you both changed the same thing."
      confirmLabel="Save mine"
      cancelLabel="Keep editing"
      onConfirm={onOverwrite}
      onClose={onClose}
    >
      {fields?.map((field) => (
        <Notice
          key={field}
          tone="warning"
          icon="edit"
          title={FIELD_DESCRIPTIONS[field].title}
          message={FIELD_DESCRIPTIONS[field].describe(saved)}
        />
      ))}
      <Button label="Discard my changes" variant="ghost" onPress={onDiscard} />
    </ConfirmSheet>
  );
}
