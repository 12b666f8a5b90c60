import type { ReactElement } from 'react';

import { getTextFieldProps } from '@/components/forms/field-props';
import { BottomSheet, type SheetProps } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { getFirstName } from '@/domain/directory/directory-member';
import { formatLongMeetingStart } from '@/domain/one-on-ones/format-schedule';
import { findNextMeeting } from '@/domain/one-on-ones/meeting';
import { MAX_AGENDA_ITEM_LENGTH } from '@/domain/one-on-ones/note';
import { getPartnerId, type Pair } from '@/domain/one-on-ones/pair';
import { useToday } from '@/hooks/dates/use-now';
import { useMember } from '@/hooks/directory/use-directory';
import { useAgendaItemForm } from '@/hooks/one-on-ones/use-agenda-item-form';
import { usePairOverview } from '@/hooks/one-on-ones/use-pairs';

import { PastDateNotice } from './past-date-notice';

/** Something in the app, such as a piece of feedback, that an agenda item starts from. */
export interface AgendaSource {
  /** Names the form's draft. */
  id: string;
  text: string;
  /** The title of a warning. Set it when the other person cannot read the source. */
  privacyWarning?: string;
}

type AddToAgendaSheetProps = Omit<SheetProps, 'title'> & { pair: Pair; source?: AgendaSource };

/** Its form submits once, so mount the sheet anew for each item. */
export function AddToAgendaSheet({ pair, source, ...sheetProps }: AddToAgendaSheetProps): ReactElement {
  const { memberId } = useSession();
  const { showToast } = useToast();
  const today = useToday();
  const overview = usePairOverview(pair);
  const partnerName = getFirstName(useMember(getPartnerId(pair, memberId)));
  const nextMeeting = findNextMeeting(overview.meetings, today);
  const isRevealing = source?.privacyWarning !== undefined;

  const form = useAgendaItemForm({
    pair: overview,
    draftName: source?.id ?? pair.id,
    initialText: source?.text ?? '',
    onAdded() {
      sheetProps.onClose();
      showToast({ message: `Added to your next 1:1 with ${partnerName}` });
    },
  });

  return (
    <BottomSheet
      {...sheetProps}
      title={`Next 1:1 with ${partnerName}`}
      footer={
        <Button
          label={isRevealing ? `Share with ${partnerName} and add` : 'Add to agenda'}
          icon="playlist-add"
          onPress={() => form.handleSubmit()}
        />
      }
    >
      {isRevealing && (
        <Notice
          tone="warning"
          icon="visibility"
          title={source.privacyWarning}
          message={`${partnerName} can’t read it now, but will see whatever you put on the agenda. You can reword it first.`}
        />
      )}
      <form.Field name="text">
        {(field) => (
          <TextField
            label="Agenda item"
            hint={nextMeeting && `For ${formatLongMeetingStart(nextMeeting)}`}
            placeholder="What would you like to talk about?"
            multiline
            autoFocus={!source}
            characterLimit={MAX_AGENDA_ITEM_LENGTH}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
      {!nextMeeting && (
        <form.Field name="meetingDate">
          {(field) => (
            <>
              <DateField
                label="Date"
                hint="Nothing is scheduled yet, so this sets up your next 1:1."
                minDate={today}
                value={field.state.value}
                onChange={field.handleChange}
              />
              <PastDateNotice meetingDate={field.state.value} />
            </>
          )}
        </form.Field>
      )}
    </BottomSheet>
  );
}
