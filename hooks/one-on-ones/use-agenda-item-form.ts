import * as z from 'zod/mini';

import { useSession } from '@/context/session-context';
import { addCalendarDays } from '@/domain/dates/calendar-date';
import { findNextMeeting } from '@/domain/one-on-ones/meeting';
import { agendaItemTextSchema } from '@/domain/one-on-ones/note';
import type { PairOverview } from '@/domain/one-on-ones/pair-overview';
import { createSchedule } from '@/domain/one-on-ones/schedule';
import { calendarDateSchema } from '@/domain/validation/field-schemas';
import { useToday } from '@/hooks/dates/use-now';
import { useDraftForm } from '@/hooks/forms/use-draft-form';
import { type SchemaForm } from '@/hooks/forms/use-schema-form';
import { appendAgendaItem, scheduleMeeting } from '@/stores/one-on-ones/note-edits';

const DEFAULT_LEAD_DAY_COUNT = 7;

const draftSchema = z.object({ text: z.string(), meetingDate: z.string() });
const formSchema = z.object({ text: agendaItemTextSchema, meetingDate: calendarDateSchema });

interface AgendaItemFormOptions {
  pair: PairOverview;
  /** Distinguishes the drafts of different entry points, such as two feedback items. */
  draftName: string;
  initialText: string;
  onAdded: () => void;
}

/** Adds an item to the pair's next meeting. `meetingDate` is used only when there is none yet. */
export function useAgendaItemForm({
  pair,
  draftName,
  initialText,
  onAdded,
}: AgendaItemFormOptions): SchemaForm<z.infer<typeof draftSchema>> {
  const session = useSession();
  const today = useToday();

  const { form } = useDraftForm({
    draftKey: { area: 'draft', name: `agenda-item/${draftName}`, schema: draftSchema },
    initialValues: {
      text: initialText,
      meetingDate: addCalendarDays(today, DEFAULT_LEAD_DAY_COUNT),
    },
    schema: formSchema,
    hasContent: ({ text }) => text !== initialText && text.trim() !== '',
    usesOutbox: true,
    async submit({ text, meetingDate }, { id: itemId }) {
      const meeting =
        findNextMeeting(pair.meetings, today) ??
        (await scheduleMeeting(session, pair.id, createSchedule(meetingDate)));
      await appendAgendaItem(session, meeting, text, itemId);
    },
    onSubmitted: onAdded,
  });
  return form;
}
