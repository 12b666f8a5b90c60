import { formatSurveyCsv } from './format-survey-csv';
import { calculateGroupResults } from './survey-results';
import { calculateScores } from './survey-scores';

const questions = [
  { id: 'q1', kind: 'recommendation' as const, prompt: 'Recommend?' },
  { id: 'q2', kind: 'comment' as const, prompt: 'Why?' },
];

function listManagerIds(breakdown: 'team' | 'department', counts: Record<string, number>) {
  const responses = Object.values(counts).flatMap((count, groupIndex) =>
    Array(count).fill({ groupIndex, answers: { q1: 9 } }),
  );
  const groups = calculateGroupResults({ questions, breakdown }, Object.keys(counts), responses);
  return groups.map(({ managerId }) => managerId);
}

it('gives a manager only a team that is reported by itself', () => {
  expect(listManagerIds('team', { maya: 7, omar: 6, zoe: 1 })).toEqual(['maya', null]);
});

it('gives nobody the members without a manager', () => {
  expect(listManagerIds('team', { '': 5 })).toEqual([null]);
});

it('never treats a department’s name as a manager’s id', () => {
  expect(listManagerIds('department', { maya: 5 })).toEqual([null]);
});

it('exports a negative score as a number and a formula as text', () => {
  const scores = calculateScores(questions, Array(5).fill({ q1: 0 }));
  const csv = formatSurveyCsv({
    survey: { questions, breakdown: 'team' },
    scores,
    groups: [{ groupIds: ['maya', ''], scores }],
    commentPages: [{ questionId: 'q2', texts: ['=1+1'] }],
    membersById: new Map([['maya', { name: 'Maya' }]]),
  });

  expect(csv.split('\r\n').slice(1)).toEqual([
    'Whole survey,5,Recommend?,eNPS,-100',
    '"Maya’s team, No manager",5,Recommend?,eNPS,-100',
    'Whole survey,5,Why?,Comment,"\'=1+1"',
  ]);
});
