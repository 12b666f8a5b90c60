import type { Feature } from '../platform/feature';
import { amendCycle } from './amend-cycle';
import { deleteCycle, saveCycle } from './draft-cycles';
import { launchCycle } from './launch-cycle';
import { moveManagerAssignments } from './move-manager-assignments';
import { remindOutstanding } from './remind-outstanding';
import { sendReviewReminders } from './send-review-reminders';

export const cyclesFeature: Feature = {
  callables: [amendCycle, deleteCycle, launchCycle, remindOutstanding, saveCycle],
  triggers: { memberUpdated: moveManagerAssignments },
  sweepTasks: [sendReviewReminders],
};
