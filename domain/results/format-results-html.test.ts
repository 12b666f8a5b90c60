import { DEFAULT_CYCLE_SETTINGS } from '@/domain/cycles/cycle-settings';

import { formatResultsHtml } from './format-results-html';
import { createSubjectReport } from './subject-report';

function formatWithText(text: string) {
  const cycle = {
    name: text,
    startDate: '2027-01-01',
    dueDate: '2027-01-20',
    settings: { ...DEFAULT_CYCLE_SETTINGS, ratingLabels: Array(5).fill(text) },
    questions: [
      { id: 'qRating', kind: 'rating', prompt: text },
      { id: 'qText', kind: 'text', prompt: text },
    ],
  };
  const reviews = ['self', 'manager'].map((kind) => ({
    id: kind,
    reviewerId: kind,
    kind,
    answers: { qRating: 3, qText: text },
  }));
  const pools = [
    { kind: 'peer', reviewCount: 3, ratings: { qRating: [0, 0, 1, 2, 0] }, texts: { qText: [text] } },
  ];
  return formatResultsHtml({
    cycle,
    subjectId: 'self',
    report: createSubjectReport(cycle, reviews, pools),
    release: {
      overallRating: 4,
      summary: text,
      releasedById: 'manager',
      acknowledgedAt: Date.parse('2027-01-31T23:30Z'),
      comment: text,
    },
    timeZone: 'Europe/Paris',
    getName: () => text,
  });
}

it('keeps markup in every user’s text as text', () => {
  const html = formatWithText('<img src=x>');

  expect(html).not.toContain('<img');
  expect(html).toContain('&#60;img src=x&#62;');
});

it('gives a pool’s ratings as counts', () => {
  expect(formatWithText('Text')).toContain('2 rated 4, 1 rated 3');
});

it('dates the acknowledgement in the organisation’s time zone', () => {
  expect(formatWithText('Maya')).toContain('Maya confirmed receipt on 1 February 2027.');
});

it('opens with the overall rating and the summary', () => {
  const headings = [...formatWithText('Maya').matchAll(/<h2[^>]*>(.*?)<\/h2>/g)].map(
    ([, heading]) => heading,
  );

  expect(headings).toEqual([
    'Overall rating',
    'Summary from Maya',
    'Manager review by Maya',
    'Self and others',
    'In detail',
    'Acknowledgement',
  ]);
});
