import { formatInteger } from '@/domain/text/format-count';

import { MAX_UPCOMING_MEETING_COUNT } from './meeting';
import { MAX_AGENDA_ITEM_COUNT, MAX_AGENDA_ITEM_LENGTH } from './note';
import { MAX_PRIVATE_NOTE_LENGTH } from './private-note';

export const ONE_ON_ONE_REASON_MESSAGES = {
  pair_ended: 'This reporting line has ended, so its notes are read-only.',
  meeting_date_taken: 'You two already have a 1:1 on that day. Choose another date.',
  too_many_meetings: `You two can have up to ${MAX_UPCOMING_MEETING_COUNT} upcoming 1:1s.`,
  agenda_too_long: `An agenda can hold up to ${MAX_AGENDA_ITEM_COUNT} items.`,
  agenda_item_too_long: `An agenda item can be up to ${formatInteger(MAX_AGENDA_ITEM_LENGTH)} characters.`,
  private_note_too_long: `A private note can be up to ${formatInteger(MAX_PRIVATE_NOTE_LENGTH)} characters.`,
};
