import { createAgendaItem, createNote, getTexts } from '@/tests/support/agenda-item-fixture';

import { carryOverItems, updateCarriedCopies } from './carry-over';
import { getOpenItems, MAX_AGENDA_ITEM_COUNT } from './note';

const TODAY = '2027-01-10';
const budgetItem = createAgendaItem('Budget');
const pastNote = createNote('m_r_past', '2027-01-03', {
  agenda: [budgetItem, createAgendaItem('Hiring', { done: true })],
});
const nextNote = createNote('m_r_next', TODAY);

describe('carryOverItems', () => {
  it('copies only unticked items, and only to the next note', () => {
    const [, laterNote, carriedNote] = carryOverItems(
      [pastNote, createNote('m_r_later', '2027-01-17'), nextNote],
      TODAY,
    );

    expect([carriedNote?.agenda, laterNote?.agenda]).toEqual([[{ ...budgetItem, carryCount: 1 }], []]);
  });

  it('does not copy an item again after its copy was deleted', () => {
    const [carriedSource = pastNote] = carryOverItems([pastNote, nextNote], TODAY);

    expect(carryOverItems([carriedSource, nextNote], TODAY)[1]).toBe(nextNote);
  });

  it('does not repeat a text that the next note already has', () => {
    const listedNote = { ...nextNote, agenda: [{ ...budgetItem, id: 'other' }] };

    expect(carryOverItems([pastNote, listedNote], TODAY)[1]?.agenda).toHaveLength(1);
  });

  it.each([
    ['a topic', { ownerId: null }],
    ['the other person’s action', { ownerId: 'manager' }],
    ['a ticked action', { ownerId: 'report', done: true }],
  ])('keeps an action open with its owner when the next agenda has its text as %s', (_, fields) => {
    const source = { ...pastNote, agenda: [{ ...budgetItem, ownerId: 'report' }] };
    const target = { ...nextNote, agenda: [{ ...budgetItem, id: 'other', ...fields }] };

    expect(carryOverItems([source, target], TODAY).flatMap(getOpenItems)).toContainEqual(
      expect.objectContaining({ id: budgetItem.id, ownerId: 'report' }),
    );
  });

  describe('after the items have reached a later meeting', () => {
    const laterNote = createNote('m_r_later', '2027-01-17', { agenda: [createAgendaItem('Travel')] });
    const [source = pastNote, target = laterNote] = carryOverItems([pastNote, laterNote], TODAY);
    const listOpenTexts = (notes: Parameters<typeof carryOverItems>[0]) =>
      carryOverItems(notes, TODAY).map((note) => getTexts(getOpenItems(note)));

    it('returns them to the missed meeting when it moves to tomorrow', () => {
      expect(listOpenTexts([{ ...source, meetingDate: '2027-01-11' }, target])).toEqual([
        ['Budget'],
        ['Travel'],
      ]);
    });

    it('moves them to a meeting that is scheduled earlier', () => {
      expect(listOpenTexts([source, nextNote, target])).toEqual([[], ['Budget'], ['Travel']]);
    });
  });

  it('leaves the items of today’s meeting in place', () => {
    const notes = [{ ...pastNote, meetingDate: TODAY }, createNote('m_r_later', '2027-01-17')];

    expect(carryOverItems(notes, TODAY)).toBe(notes);
  });

  it('skips a deleted note', () => {
    const notes = [pastNote, { ...nextNote, isDeleted: true }];

    expect(carryOverItems(notes, TODAY)).toEqual(notes);
  });

  it('leaves an item open when the next agenda is full', () => {
    const agenda = Array.from({ length: MAX_AGENDA_ITEM_COUNT }, (_, index) =>
      createAgendaItem(`Item ${index}`),
    );
    const notes = [pastNote, { ...nextNote, agenda }];

    expect(carryOverItems(notes, TODAY)).toEqual(notes);
  });
});

describe('updateCarriedCopies', () => {
  const [source = pastNote, target = nextNote] = carryOverItems([pastNote, nextNote], TODAY);

  function editOriginal(changes: object, currentTarget = target) {
    const edited = { ...source, agenda: [{ ...budgetItem, ...changes }] };
    return updateCarriedCopies([edited, currentTarget], source)[1]?.agenda;
  }

  it('withdraws the copy when the original is ticked late', () => {
    expect(editOriginal({ done: true })).toEqual([]);
  });

  it('passes a late text edit on to the copy', () => {
    expect(editOriginal({ text: 'Budget for Q2' })).toEqual([
      { ...budgetItem, text: 'Budget for Q2', carryCount: 1 },
    ]);
  });

  it('reopens an item that became an action late, when its copy is deleted', () => {
    const edited = { ...source, agenda: [{ ...budgetItem, ownerId: 'report' }] };

    const notes = updateCarriedCopies([edited, { ...target, agenda: [] }], source);

    expect(notes.flatMap(getOpenItems)).toEqual(edited.agenda);
  });

  it('leaves a copy that has been edited', () => {
    const agenda = [{ ...budgetItem, text: 'Budget, continued' }];

    expect(editOriginal({ done: true }, { ...target, agenda })).toEqual(agenda);
  });
});
