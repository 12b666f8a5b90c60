import { countWaitingCycles } from './count-waiting-cycles';

const TODAY = '2027-01-11';

it.each([
  ['open', '2027-01-10', 'released', { overdueCount: 1, calibratingCount: 0 }],
  ['open', TODAY, 'released', { overdueCount: 0, calibratingCount: 0 }],
  ['draft', '2027-01-10', 'released', { overdueCount: 0, calibratingCount: 0 }],
  ['closed', '2027-01-10', 'calibrating', { overdueCount: 0, calibratingCount: 1 }],
  ['closed', '2027-01-10', 'sharing', { overdueCount: 0, calibratingCount: 0 }],
] as const)(
  'counts a cycle with status %s, dueDate %s and resultsStage %s',
  (status, dueDate, resultsStage, expected) => {
    expect(countWaitingCycles([{ status, dueDate, resultsStage }], TODAY)).toEqual(expected);
  },
);
