import type { Feature } from '../platform/feature';
import { amendCycle } from './amend-cycle';
import { closeCycle } from './close-cycle';
import { deleteCycle, saveCycle } from './draft-cycles';
import { launchCycle } from './launch-cycle';
import { moveManagerAssignments } from './move-manager-assignments';
import { exportCycle, getCycleResults } from './read-cycle-results';
import { remindOutstanding } from './remind-outstanding';
import { sendReviewReminders } from './send-review-reminders';

export const cyclesFeature: Feature = {
  callables: [
    amendCycle,
    closeCycle,
    deleteCycle,
    exportCycle,
    getCycleResults,
    launchCycle,
    remindOutstanding,
    saveCycle,
  ],
  triggers: { memberUpdated: moveManagerAssignments },
  sweepTasks: [sendReviewReminders],
};
