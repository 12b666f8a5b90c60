import { isTaskOverdue, selectLeadingTasks, sortTasksByUrgency } from './task-urgency';

const TODAY = '2027-01-11';

const overdueReview = { kind: 'review', dueDate: '2027-01-08' } as const;
const laterReview = { kind: 'review', dueDate: '2027-02-01' } as const;
const laterMeeting = { kind: 'meeting', dueDate: '2027-02-10' } as const;

describe('sortTasksByUrgency', () => {
  it('orders the tasks of different features by due date', () => {
    const survey = { kind: 'survey', dueDate: TODAY } as const;
    const meeting = { kind: 'meeting', dueDate: '2027-01-12' } as const;

    const tasks = sortTasksByUrgency([laterReview, meeting, survey, overdueReview], TODAY);

    expect(tasks).toEqual([overdueReview, survey, meeting, laterReview]);
  });

  it('puts an unsent item before an overdue task', () => {
    expect(sortTasksByUrgency([overdueReview, { kind: 'unsent' }], TODAY)[0]).toEqual({ kind: 'unsent' });
  });

  it('puts a deletion request between overdue and distant tasks', () => {
    const tasks = sortTasksByUrgency([laterReview, { kind: 'deletion_request' }, overdueReview], TODAY);

    expect(tasks).toEqual([overdueReview, { kind: 'deletion_request' }, laterReview]);
  });
});

describe('selectLeadingTasks', () => {
  it('returns the first three tasks', () => {
    const tasks = [overdueReview, laterMeeting, laterReview, { kind: 'goal' } as const];

    expect(selectLeadingTasks(tasks)).toEqual(tasks.slice(0, 3));
  });

  it('replaces the third task with the next 1:1 when that ranks lower', () => {
    const tasks = selectLeadingTasks([overdueReview, laterReview, laterReview, laterMeeting]);

    expect(tasks).toEqual([overdueReview, laterReview, laterMeeting]);
  });
});

describe('isTaskOverdue', () => {
  it.each([
    ['2027-01-10', true],
    [TODAY, false],
    [undefined, false],
  ])('for dueDate %s returns %s', (dueDate, expected) => {
    expect(isTaskOverdue({ kind: 'review', dueDate }, TODAY)).toBe(expected);
  });
});
