import Papa from 'papaparse';

import { createUnknownMember } from '@/domain/directory/directory-member';

import type { Cycle } from './cycle';
import { DEFAULT_CYCLE_SETTINGS } from './cycle-settings';
import { formatCycleCsv, getExportFileName } from './format-cycle-csv';

function exportResults({ answer = 'Fine', name = 'Ravi Patel', prompt = 'Notes', record = {} }) {
  const cycle = {
    status: 'closed',
    dueDate: '2027-01-20',
    settings: DEFAULT_CYCLE_SETTINGS,
    questions: [{ id: 'q1', kind: 'text', prompt }],
  } as Cycle;
  const csv = formatCycleCsv({
    kind: 'results',
    cycle,
    records: [
      {
        id: 'a',
        subjectId: 'ravi',
        reviewerId: 'ravi',
        kind: 'self',
        status: 'submitted',
        submittedAt: Date.parse('2027-01-10T20:00:00Z'),
        answers: { q1: answer },
        isSubjectRemoved: false,
        overallRating: null,
        ...record,
      },
    ],
    membersById: new Map([['ravi', { ...createUnknownMember('ravi'), name }]]),
    timeZone: 'Asia/Tokyo',
    today: '2027-02-01',
  });
  return Papa.parse<Record<string, string>>(csv, { header: true }).data[0] ?? {};
}

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1+1\nsecond line'])(
  'escapes the formula %j',
  (answer) => {
    expect(exportResults({ answer }).Notes).toBe(`'${answer}`);
  },
);

it('escapes a formula in a name', () => {
  expect(exportResults({ name: '=A1' }).Subject).toBe("'=A1");
});

it('escapes a formula in a prompt', () => {
  expect(Object.keys(exportResults({ prompt: '=A1' }))).toContain("'=A1");
});

it('preserves commas, quotes and line breaks', () => {
  const answer = 'Calm, "precise"\nand kind';

  expect(exportResults({ answer }).Notes).toBe(answer);
});

it('dates a submission in the organisation’s time zone', () => {
  expect(exportResults({})['Submitted on']).toBe('2027-01-11');
});

it.each([
  ['Révision Q1/2027', 'revision-q1-2027-results.csv'],
  ['評価', 'cycle-results.csv'],
])('names the file of "%s" %s', (cycleName, expected) => {
  expect(getExportFileName(cycleName, 'results')).toBe(expected);
});

it('marks a removed participant', () => {
  expect(exportResults({ record: { isSubjectRemoved: true } }).Status).toBe(
    'Submitted (removed from the cycle)',
  );
});

it('names no reviewer and no date for a pool', () => {
  expect(exportResults({ record: { reviewerId: null, submittedAt: null } })).toMatchObject({
    Reviewer: 'Anonymous',
    'Reviewer e-mail': '',
    'Submitted on': '',
  });
});
