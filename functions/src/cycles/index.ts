import type { Feature } from '../platform/feature';
import { amendCycle } from './amend-cycle';
import { deleteCycle, saveCycle } from './draft-cycles';
import { getCycleProgress } from './get-cycle-progress';
import { getOutstandingWork } from './get-outstanding-work';
import { getSmallPools } from './get-small-pools';
import { getReviewerLoads, getSubjectProgress } from './get-subject-progress';
import { launchCycle } from './launch-cycle';
import { launchJob } from './launch-job';
import { nudgeMember } from './nudge-member';
import { advancePooledTallies } from './pooled-tallies';
import { reconcileUpdatedMember } from './reconcile-member';
import { remindOutstanding } from './remind-outstanding';
import { launchScheduledCycles, scheduleLaunch } from './schedule-launch';
import { sendReviewReminders } from './send-review-reminders';

export const cyclesFeature: Feature = {
  callables: [
    amendCycle,
    deleteCycle,
    getCycleProgress,
    getOutstandingWork,
    getReviewerLoads,
    getSmallPools,
    getSubjectProgress,
    launchCycle,
    nudgeMember,
    remindOutstanding,
    saveCycle,
    scheduleLaunch,
  ],
  jobs: [launchJob],
  triggers: { memberUpdated: reconcileUpdatedMember },
  sweepTasks: [advancePooledTallies, launchScheduledCycles, sendReviewReminders],
};
