import fc from 'fast-check';

import { createAgendaItem, getTexts } from '@/tests/support/agenda-item-fixture';

import { mergeAgendaItems } from './merge-agenda-items';
import type { AgendaItem } from './note';

const RUN_OPTIONS = { seed: 20270110, numRuns: 1000 };

// Few distinct texts, so that both sides often write the same one.
const editArbitrary = fc.record({
  kind: fc.constantFrom('add', 'edit', 'tick', 'assign', 'delete', 'move'),
  index: fc.nat(5),
  text: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
});

type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function applyEdits(base: AgendaItem[], edits: Edit[], side: string) {
  const items = [...base];
  for (const [editIndex, { kind, index, text }] of edits.entries()) {
    const item = items[index];
    if (kind === 'add') items.splice(index, 0, createAgendaItem(text, { id: `${side}-${editIndex}` }));
    else if (!item) continue;
    else if (kind === 'edit') items[index] = { ...item, text };
    else if (kind === 'tick') items[index] = { ...item, done: !item.done };
    else if (kind === 'assign') items[index] = { ...item, ownerId: side };
    else if (kind === 'delete') items.splice(index, 1);
    else items.unshift(...items.splice(index, 1));
  }
  return items;
}

const versionsArbitrary = fc
  .tuple(fc.nat(5), fc.array(editArbitrary, { maxLength: 8 }), fc.array(editArbitrary, { maxLength: 8 }))
  .map(([itemCount, localEdits, remoteEdits]) => {
    const base = Array.from({ length: itemCount }, (_, index) => createAgendaItem(`base-${index}`));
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
