import { getCalendarDate } from '@/domain/dates/calendar-date';
import { RefusalError } from '@/domain/errors/refusal-error';
import { nominationSchema } from '@/domain/nominations/nomination';
import { nudgeMemberContract } from '@/domain/notifications/review-reminders';

import { getOrganisation } from '../organisations/get-organisation';
import { defineMemberCallable } from '../platform/callables';
import { listDocuments } from '../platform/documents';
import { MANAGERS_AND_ADMINS, queryCycleDocuments } from './cycle-documents';
import { requireVisibleCycle } from './get-subject-progress';
import { listNamedTasks, toNominationTasks } from './outstanding-tasks';
import { listReportIds } from './read-subject-lines';
import { remindMembers } from './remind-reviewers';

/** Reminds one member of the tasks that the caller can see, which never include pooled reviews. */
export const nudgeMember = defineMemberCallable(
  nudgeMemberContract,
  MANAGERS_AND_ADMINS,
  async ({ cycleId, memberId }, caller) => {
    const cycle = await requireVisibleCycle(cycleId, caller);
    if (cycle.status !== 'open') {
      throw new RefusalError('cycle_not_open', `Cycle ${cycleId} is ${cycle.status}; expected open`);
    }
    const nominations = queryCycleDocuments('nominations', cycle);
    const [namedTasks, ownNominations, teamNominations, reportIds, { timeZone }] = await Promise.all([
      listNamedTasks(cycle, memberId),
      listDocuments(nominations.where('subjectId', '==', memberId), nominationSchema),
      listDocuments(nominations.where('approverId', '==', memberId), nominationSchema),
      listReportIds(caller.orgId, [caller.id]),
      getOrganisation(caller.orgId),
    ]);
    const tasks = [...namedTasks, ...toNominationTasks([...ownNominations, ...teamNominations])].filter(
      (task) => task.memberId === memberId && (caller.role === 'admin' || reportIds.includes(task.subjectId)),
    );
    // The key is that of the reminder to everyone, so a member gets one reminder per cycle and day.
    const remindedCount = await remindMembers(
      cycle,
      tasks,
      `${cycleId}_${getCalendarDate(Date.now(), timeZone)}`,
    );
    return { isReminded: remindedCount > 0 };
  },
);
