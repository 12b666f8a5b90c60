import { createAgendaItem as createItem, getTexts } from '@/tests/support/agenda-item-fixture';

import { hasConflictingVersion } from './item-forks';
import { mergeAgendaItems } from './merge-agenda-items';

const [budgetItem, hiringItem, travelItem] = [
  createItem('Budget'),
  createItem('Hiring'),
  createItem('Travel'),
];

it('keeps the items that each side added', () => {
  expect(
    getTexts(mergeAgendaItems([budgetItem], [budgetItem, travelItem], [budgetItem, hiringItem])),
  ).toEqual(['Budget', 'Hiring', 'Travel']);
});

it('matches new items by equal text', () => {
  expect(mergeAgendaItems([], [{ ...budgetItem, id: 'other', text: 'Budget ' }], [budgetItem])).toMatchObject(
    [{ id: budgetItem.id }],
  );
});

it('keeps an item that repeats the text of an existing one', () => {
  expect(
    mergeAgendaItems([budgetItem], [budgetItem, { ...budgetItem, id: 'other' }], [budgetItem]),
  ).toHaveLength(2);
});

it('keeps both versions of a text that both sides changed', () => {
  const merged = mergeAgendaItems(
    [budgetItem],
    [{ ...budgetItem, text: 'Budget A' }],
    [{ ...budgetItem, text: 'Budget B' }],
  );

  expect(getTexts(merged)).toEqual(['Budget A', 'Budget B']);
});

it('applies further typing to the fork that an earlier merge created', () => {
  const editedItem = { ...budgetItem, text: 'Budget A' };
  const stored = mergeAgendaItems([budgetItem], [editedItem], [{ ...budgetItem, text: 'Budget B' }]);

  expect(getTexts(mergeAgendaItems([editedItem], [{ ...budgetItem, text: 'Budget AA' }], stored))).toEqual([
    'Budget AA',
    'Budget B',
  ]);
});

it('combines one side’s text with the other side’s tick', () => {
  const merged = mergeAgendaItems(
    [budgetItem],
    [{ ...budgetItem, text: 'Budget A' }],
    [{ ...budgetItem, done: true }],
  );

  expect(merged).toEqual([{ ...budgetItem, text: 'Budget A', done: true }]);
});

it('keeps an edited item that the other side deleted', () => {
  expect(getTexts(mergeAgendaItems([budgetItem], [], [{ ...budgetItem, text: 'Budget B' }]))).toEqual([
    'Budget B',
  ]);
});

it('honours an uncontested deletion', () => {
  expect(mergeAgendaItems([budgetItem, hiringItem], [hiringItem], [budgetItem, hiringItem])).toEqual([
    hiringItem,
  ]);
});

it('honours an uncontested untick', () => {
  const completedItem = { ...budgetItem, done: true };

  expect(mergeAgendaItems([completedItem], [completedItem], [budgetItem])).toEqual([budgetItem]);
});

it('takes the order of the side that reordered', () => {
  const merged = mergeAgendaItems(
    [budgetItem, hiringItem],
    [budgetItem, hiringItem, travelItem],
    [hiringItem, budgetItem],
  );

  expect(getTexts(merged)).toEqual(['Hiring', 'Travel', 'Budget']);
});

describe('actions', () => {
  function listOwners(items: { ownerId: string | null; done: boolean }[]) {
    return items.filter(({ done }) => !done).map(({ ownerId }) => ownerId);
  }

  it('keeps both actions when each side added the same text as its own', () => {
    const merged = mergeAgendaItems(
      [],
      [{ ...budgetItem, id: 'local', ownerId: 'manager' }],
      [{ ...budgetItem, id: 'remote', ownerId: 'report' }],
    );

    expect(listOwners(merged)).toEqual(['manager', 'report']);
  });

  it('keeps both actions when each side took on the same topic', () => {
    const merged = mergeAgendaItems(
      [budgetItem],
      [{ ...budgetItem, ownerId: 'manager' }],
      [{ ...budgetItem, ownerId: 'report' }],
    );

    expect(listOwners(merged)).toEqual(['manager', 'report']);
  });

  it('leaves a new action open when the other side ticked it as a topic', () => {
    const merged = mergeAgendaItems(
      [budgetItem],
      [{ ...budgetItem, ownerId: 'manager' }],
      [{ ...budgetItem, done: true }],
    );

    expect(listOwners(merged)).toEqual(['manager']);
  });
});

describe('conflicting texts', () => {
  const merged = mergeAgendaItems(
    [budgetItem, hiringItem],
    [{ ...budgetItem, text: 'Budget A', editorId: 'manager' }, hiringItem],
    [{ ...budgetItem, text: 'Budget B', editorId: 'report' }, hiringItem],
  );

  it('names the editor of each version', () => {
    expect(merged.map(({ editorId }) => editorId)).toEqual(['manager', 'report', null]);
  });

  it('marks both versions, and no other item', () => {
    expect(merged.map((item) => hasConflictingVersion(item, merged))).toEqual([true, true, false]);
  });
});
