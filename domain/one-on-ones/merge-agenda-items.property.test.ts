import fc from 'fast-check';

import { createAgendaItem, getTexts } from '@/tests/support/agenda-item-fixture';

import { getRootId } from './item-forks';
import { mergeAgendaItems } from './merge-agenda-items';
import type { AgendaItem } from './note';

const RUN_OPTIONS = { seed: 20270110, numRuns: 2000 };
const BASE_OWNER_IDS = [null, 'manager', 'report'];

// Few distinct texts, so that both sides often write the same one.
const editArbitrary = fc.record({
  kind: fc.constantFrom('add', 'addAction', 'edit', 'tick', 'assign', 'unassign', 'delete', 'move'),
  index: fc.nat(5),
  text: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
  ownerId: fc.constantFrom('manager', 'report'),
});

type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function applyEdits(base: AgendaItem[], edits: Edit[], side: string) {
  const items = [...base];
  for (const [editIndex, { kind, index, text, ownerId }] of edits.entries()) {
    const item = items[index];
    const id = `${side}-${editIndex}`;
    if (kind === 'add') items.splice(index, 0, createAgendaItem(text, { id }));
    else if (kind === 'addAction') items.splice(index, 0, createAgendaItem(text, { id, ownerId }));
    else if (!item) continue;
    else if (kind === 'edit') items[index] = { ...item, text };
    else if (kind === 'tick') items[index] = { ...item, done: !item.done };
    else if (kind === 'assign') items[index] = { ...item, ownerId };
    else if (kind === 'unassign') items[index] = { ...item, ownerId: null };
    else if (kind === 'delete') items.splice(index, 1);
    else items.unshift(...items.splice(index, 1));
  }
  return items;
}

const versionsArbitrary = fc
  .tuple(fc.nat(5), fc.array(editArbitrary, { maxLength: 8 }), fc.array(editArbitrary, { maxLength: 8 }))
  .map(([itemCount, localEdits, remoteEdits]) => {
    const base = Array.from({ length: itemCount }, (_, index) =>
      createAgendaItem(`base-${index}`, { ownerId: BASE_OWNER_IDS[index % 3], done: index === 4 }),
    );
    return {
      base,
      local: applyEdits(base, localEdits, 'local'),
      remote: applyEdits(base, remoteEdits, 'remote'),
    };
  });

function checkProperty(
  check: (versions: Record<'base' | 'local' | 'remote' | 'merged', AgendaItem[]>) => void,
) {
  fc.assert(
    fc.property(versionsArbitrary, ({ base, local, remote }) =>
      check({ base, local, remote, merged: mergeAgendaItems(base, local, remote) }),
    ),
    RUN_OPTIONS,
  );
}

function describeItems(items: AgendaItem[]) {
  return items.map(({ text, done, ownerId }) => `${text}/${done}/${ownerId}`);
}

it('loses no text that either side wrote or that both sides kept', () => {
  checkProperty(({ base, local, remote, merged }) => {
    const writtenTexts = getTexts([...local, ...remote]).filter((text) => !getTexts(base).includes(text));
    const keptTexts = getTexts(local).filter((text) => getTexts(remote).includes(text));

    expect(getTexts(merged)).toEqual(expect.arrayContaining([...writtenTexts, ...keptTexts]));
  });
});

it('removes no open action from its owner, unless the other side closed that action', () => {
  function isClosedBy(side: AgendaItem[], base: AgendaItem[], action: AgendaItem) {
    const baseItem = base.find(({ id }) => id === action.id);
    const item = side.find(({ id }) => id === action.id);
    if (item?.ownerId === action.ownerId) return item.done && !baseItem?.done;
    return baseItem?.ownerId === action.ownerId;
  }

  function listKeptActions(side: AgendaItem[], otherSide: AgendaItem[], base: AgendaItem[]) {
    return side.filter((item) => item.ownerId !== null && !item.done && !isClosedBy(otherSide, base, item));
  }

  checkProperty(({ base, local, remote, merged }) => {
    const actions = [...listKeptActions(local, remote, base), ...listKeptActions(remote, local, base)];
    const lostActions = actions.filter(
      (action) =>
        !merged.some(
          ({ id, text, done, ownerId }) =>
            !done && ownerId === action.ownerId && (getRootId(id) === action.id || text === action.text),
        ),
    );

    expect(lostActions).toEqual([]);
  });
});

it('never repeats an id', () => {
  checkProperty(({ merged }) => expect(new Set(merged.map(({ id }) => id)).size).toBe(merged.length));
});

it('adds nothing when either side is merged again', () => {
  checkProperty(({ base, local, remote, merged }) => {
    const expectedTexts = getTexts(merged).sort();

    expect(getTexts(mergeAgendaItems(base, local, merged)).sort()).toEqual(expectedTexts);
    expect(getTexts(mergeAgendaItems(base, merged, remote)).sort()).toEqual(expectedTexts);
  });
});

it('gives the same agenda whichever side reaches the server first', () => {
  checkProperty(({ base, local, remote, merged }) =>
    expect(describeItems(mergeAgendaItems(base, remote, local))).toEqual(describeItems(merged)),
  );
});

it('converges: the first phone adopts the second phone’s merge unchanged', () => {
  checkProperty(({ remote, merged }) => expect(mergeAgendaItems(remote, remote, merged)).toEqual(merged));
});

it('returns the local agenda when the server is unchanged', () => {
  checkProperty(({ base, local }) => expect(mergeAgendaItems(base, local, base)).toEqual(local));
});
