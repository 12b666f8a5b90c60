import type { Analytics, CycleCompletion, DepartmentFigures } from './analytics';
import { getWindow } from './analytics-window';
import { listFindings } from './findings';

const window = getWindow('2027-01-10');

function createCounts(feedbackCount: number) {
  return {
    feedback: { given: feedbackCount, received: feedbackCount },
    recognition: { given: 5, received: 5 },
  };
}

function createAnalytics(overrides: Partial<Analytics> = {}): Analytics {
  return {
    window,
    weeks: [{ ...window, counts: createCounts(6) }],
    previousCounts: createCounts(6),
    activity: { recentlyActiveCount: 20, activeMemberCount: 20 },
    cycles: [],
    valueTags: [],
    team: null,
    organisation: null,
    ...overrides,
  };
}

function createCycle(overrides: Partial<CycleCompletion> = {}): CycleCompletion {
  const counts = { submittedCount: 1, totalCount: 2 };
  return { id: 'cycle', name: 'Winter', status: 'open', dueDate: '2027-01-17', ...counts, ...overrides };
}

function createDepartment(name: string | null, overrides: Partial<DepartmentFigures>): DepartmentFigures {
  const counts = { activeMemberCount: 10, recentlyActiveCount: 10, recognisedCount: 10 };
  return { name, ...counts, coveragePercentage: 100, submittedReviewCount: 0, reviewCount: 0, ...overrides };
}

it('lists deadlines, then low shares, then declines', () => {
  const analytics = createAnalytics({ cycles: [createCycle()], previousCounts: createCounts(10) });

  expect(listFindings(analytics, [createDepartment('Sales', { recognisedCount: 1 })])).toMatchObject([
    { kind: 'reviews_due' },
    { kind: 'low_share', id: 'recognition', department: 'Sales', percentage: 10 },
    { kind: 'decline', id: 'feedback', percentage: 40 },
  ]);
});

it.each([
  ['is due in more than a week', { dueDate: '2027-01-18' }],
  ['is complete', { submittedCount: 2 }],
  ['is closed', { status: 'closed' as const }],
])('ignores a cycle that %s', (_, overrides) => {
  expect(listFindings(createAnalytics({ cycles: [createCycle(overrides)] }), [])).toEqual([]);
});

it('names the lowest department and counts the other low ones', () => {
  const departments = [
    createDepartment('Sales', { coveragePercentage: 50 }),
    createDepartment('Design', { coveragePercentage: 20 }),
    createDepartment('Legal', { coveragePercentage: 60 }),
  ];

  expect(listFindings(createAnalytics(), departments)).toMatchObject([
    { department: 'Design', otherCount: 1 },
  ]);
});

it.each([
  ['whose coverage is withheld', createDepartment('Sales', { coveragePercentage: null })],
  [
    'of four',
    createDepartment('Sales', { activeMemberCount: 4, recentlyActiveCount: 0, recognisedCount: 0 }),
  ],
  ['without a name', createDepartment(null, { recognisedCount: 0 })],
])('ignores a department %s', (_, department) => {
  expect(listFindings(createAnalytics(), [department])).toEqual([]);
});

it('reports low activity in the whole scope in place of a department’s', () => {
  const analytics = createAnalytics({ activity: { recentlyActiveCount: 10, activeMemberCount: 20 } });

  expect(listFindings(analytics, [createDepartment('Sales', { recentlyActiveCount: 1 })])).toMatchObject([
    { id: 'activity', department: null, percentage: 50 },
  ]);
});

it('ignores a decline from fewer than ten events', () => {
  expect(listFindings(createAnalytics({ previousCounts: createCounts(9) }), [])).toEqual([]);
});
