import { createAgendaItem as createItem, getTexts } from '@/tests/support/agenda-item-fixture';

import { hasConflictingVersion } from './item-forks';
import { mergeAgendaItems } from './merge-agenda-items';

const [budget, hiring, travel] = [createItem('Budget'), createItem('Hiring'), createItem('Travel')];

it('keeps the items that each side added', () => {
  expect(getTexts(mergeAgendaItems([budget], [budget, travel], [budget, hiring]))).toEqual([
    'Budget',
    'Hiring',
    'Travel',
  ]);
});

it('matches new items by equal text', () => {
  expect(mergeAgendaItems([], [{ ...budget, id: 'other', text: 'Budget ' }], [budget])).toMatchObject([
    { id: budget.id },
  ]);
});

it('keeps an item that repeats the text of an existing one', () => {
  expect(mergeAgendaItems([budget], [budget, { ...budget, id: 'other' }], [budget])).toHaveLength(2);
});

it('keeps both versions of a text that both sides changed', () => {
  const merged = mergeAgendaItems(
    [budget],
    [{ ...budget, text: 'Budget A' }],
    [{ ...budget, text: 'Budget B' }],
  );

  expect(getTexts(merged)).toEqual(['Budget A', 'Budget B']);
});

it('applies further typing to the fork that an earlier merge created', () => {
  const typed = { ...budget, text: 'Budget A' };
  const stored = mergeAgendaItems([budget], [typed], [{ ...budget, text: 'Budget B' }]);

  expect(getTexts(mergeAgendaItems([typed], [{ ...budget, text: 'Budget AA' }], stored))).toEqual([
    'Budget AA',
    'Budget B',
  ]);
});

it('combines one side’s text with the other side’s tick', () => {
  const merged = mergeAgendaItems([budget], [{ ...budget, text: 'Budget A' }], [{ ...budget, done: true }]);

  expect(merged).toEqual([{ ...budget, text: 'Budget A', done: true }]);
});

it('keeps an edited item that the other side deleted', () => {
  expect(getTexts(mergeAgendaItems([budget], [], [{ ...budget, text: 'Budget B' }]))).toEqual(['Budget B']);
});

it('honours an uncontested deletion', () => {
  expect(mergeAgendaItems([budget, hiring], [hiring], [budget, hiring])).toEqual([hiring]);
});

it('honours an uncontested untick', () => {
  const ticked = { ...budget, done: true };

  expect(mergeAgendaItems([ticked], [ticked], [budget])).toEqual([budget]);
});

it('takes the order of the side that reordered', () => {
  const merged = mergeAgendaItems([budget, hiring], [budget, hiring, travel], [hiring, budget]);

  expect(getTexts(merged)).toEqual(['Hiring', 'Travel', 'Budget']);
});

describe('actions', () => {
  function listOwners(items: { ownerId: string | null; done: boolean }[]) {
    return items.filter(({ done }) => !done).map(({ ownerId }) => ownerId);
  }

  it('keeps both actions when each side added the same text as its own', () => {
    const merged = mergeAgendaItems(
      [],
      [{ ...budget, id: 'local', ownerId: 'manager' }],
      [{ ...budget, id: 'remote', ownerId: 'report' }],
    );

    expect(listOwners(merged)).toEqual(['manager', 'report']);
  });

  it('keeps both actions when each side took on the same topic', () => {
    const merged = mergeAgendaItems(
      [budget],
      [{ ...budget, ownerId: 'manager' }],
      [{ ...budget, ownerId: 'report' }],
    );

    expect(listOwners(merged)).toEqual(['manager', 'report']);
  });

  it('leaves a new action open when the other side ticked it as a topic', () => {
    const merged = mergeAgendaItems(
      [budget],
      [{ ...budget, ownerId: 'manager' }],
      [{ ...budget, done: true }],
    );

    expect(listOwners(merged)).toEqual(['manager']);
  });
});

describe('conflicting texts', () => {
  const merged = mergeAgendaItems(
    [budget, hiring],
    [{ ...budget, text: 'Budget A', editorId: 'manager' }, hiring],
    [{ ...budget, text: 'Budget B', editorId: 'report' }, hiring],
  );

  it('names the editor of each version', () => {
    expect(merged.map(({ editorId }) => editorId)).toEqual(['manager', 'report', null]);
  });

  it('marks both versions, and no other item', () => {
    expect(merged.map((item) => hasConflictingVersion(item, merged))).toEqual([true, true, false]);
  });
});
