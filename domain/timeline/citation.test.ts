import { DEFAULT_CYCLE_SETTINGS } from '@/domain/cycles/cycle-settings';
import { MAX_ANSWER_LENGTH } from '@/domain/reviews/answers';
import type { Release } from '@/domain/sharing/release';
import { createAgendaItem, createNote } from '@/tests/support/agenda-item-fixture';
import { buildGoal } from '@/tests/support/goal-samples';
import { buildFeedbackEntry } from '@/tests/support/timeline-samples';

import {
  appendCitation,
  areCitationsAllowed,
  findCitation,
  findSummaryCitation,
  formatCitation,
  MAX_QUOTATION_LENGTH,
} from './citation';
import { toActionEntries, toGoalEndedEntry, toGoalSetEntry, type TimelineEntry } from './timeline-entry';

const DATE = '2026-03-04';
const CITATION = { text: 'Calm release', sourceLabel: 'Recognition', date: DATE };
const QUOTATION = '“Calm release” (Recognition, 4 March 2026)';

function createGoalEntry(visibility: 'everyone' | 'owner_manager') {
  return toGoalSetEntry(buildGoal({ ownerId: 'report', visibility }), 'UTC');
}

function createActionEntry(authorId: string, editorId: string | null = null) {
  const agenda = [createAgendaItem('Write it', { authorId, editorId, ownerId: 'report', done: true })];
  return toActionEntries(createNote('note', DATE, { agenda }), 'report', DATE)[0] as TimelineEntry;
}

describe('findCitation', () => {
  it.each([
    ['a goal that everyone can see', 'colleague', createGoalEntry('everyone')],
    ['their own private goal', 'report', createGoalEntry('owner_manager')],
    ['feedback that they sent', 'colleague', buildFeedbackEntry(DATE)],
    ['an action that they wrote', 'manager', createActionEntry('manager')],
  ])('lets a reviewer cite %s', (_, reviewerId, entry) => {
    expect(findCitation(entry, reviewerId)).not.toBeNull();
  });

  it.each([
    ['a report’s private goal', 'manager', createGoalEntry('owner_manager')],
    ['feedback that they received', 'report', buildFeedbackEntry(DATE)],
    ['feedback that was shared with them', 'manager', buildFeedbackEntry(DATE)],
    ['an action that the other member wrote', 'manager', createActionEntry('report')],
    ['their action that the other member reworded', 'manager', createActionEntry('manager', 'report')],
    ['the other member’s action that they reworded', 'manager', createActionEntry('report', 'manager')],
  ])('does not let a reviewer cite %s', (_, reviewerId, entry) => {
    expect(findCitation(entry, reviewerId)).toBeNull();
  });

  it('leaves the recipient’s reply out of cited feedback', () => {
    const entry = buildFeedbackEntry(DATE, { body: 'Mine.', replyBody: 'Theirs.' });

    expect(findCitation(entry, 'colleague')).toEqual({
      text: 'Mine.',
      sourceLabel: 'My feedback',
      date: DATE,
    });
  });

  it('names the outcome of an ended goal', () => {
    const goal = buildGoal({ visibility: 'everyone', outcome: 'partly_achieved', endedAt: Date.parse(DATE) });

    expect(findCitation(toGoalEndedEntry(goal, 'UTC'), 'manager')).toMatchObject({
      sourceLabel: 'Goal partly achieved',
      date: DATE,
    });
  });
});

it.each([
  ['manager', true],
  ['report', false],
])('lets %s cite the manager’s summary of a past review: %s', (reviewerId, expected) => {
  const release = { summary: 'A good year.', releasedById: 'manager', releasedAt: 0 } as Release;

  expect(findSummaryCitation(release, { name: 'Year-end' }, reviewerId, 'UTC') !== null).toBe(expected);
});

it.each([
  ['self', 'pooled', true],
  ['manager', 'pooled', true],
  ['peer', 'named', true],
  ['peer', 'pooled', false],
  ['upward', 'named', false],
] as const)('allows citations in a %s review when peers are %s: %s', (kind, peerReviews, expected) => {
  expect(areCitationsAllowed(kind, { ...DEFAULT_CYCLE_SETTINGS, peerReviews })).toBe(expected);
});

it('shortens a long quotation without splitting an emoji', () => {
  const quotation = formatCitation({ ...CITATION, text: '🎉'.repeat(500) });

  expect(quotation).toBe(`“${'🎉'.repeat(MAX_QUOTATION_LENGTH)}…” (Recognition, 4 March 2026)`);
});

describe('appendCitation', () => {
  const longestAnswer = 'x'.repeat(MAX_ANSWER_LENGTH - `\n\n${QUOTATION}`.length);

  it('starts a blank answer with the quotation', () => {
    expect(appendCitation(' ', CITATION)).toEqual({ status: 'added', answer: QUOTATION });
  });

  it('adds a paragraph after the existing text', () => {
    expect(appendCitation('Steady.\n', CITATION)).toMatchObject({ answer: `Steady.\n\n${QUOTATION}` });
  });

  it('refuses a quotation that the answer already holds', () => {
    expect(appendCitation(`${QUOTATION} shows it.`, CITATION)).toEqual({ status: 'duplicate' });
  });

  it('fills an answer to its limit', () => {
    expect(appendCitation(longestAnswer, CITATION).status).toBe('added');
  });

  it('refuses to pass the limit', () => {
    expect(appendCitation(`${longestAnswer}x`, CITATION)).toEqual({ status: 'too_long' });
  });
});
