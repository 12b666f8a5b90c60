import type { Feature } from '../platform/feature';
import { carryOverAgenda } from './carry-over-agenda';
import { closeEndedPairs, continueRepeats } from './refresh-pairs';
import { saveNote } from './save-note';
import { sendMeetingReminders } from './send-meeting-reminders';

export const oneOnOnesFeature: Feature = {
  callables: [carryOverAgenda, saveNote],
  triggers: { memberUpdated: closeEndedPairs },
  sweepTasks: [continueRepeats, sendMeetingReminders],
};
