import fc from 'fast-check';

import { MIN_RESPONSE_COUNT, planReportingGroups } from './reporting-groups';

it.each([
  ['reports each group of 5 or more by itself', { a: 5, b: 9 }, [['b'], ['a']]],
  ['reports smaller groups together', { a: 9, b: 3, c: 2 }, [['a'], ['b', 'c']]],
  ['joins a remainder under 5 to the smallest other group', { a: 9, b: 6, c: 4 }, [['a'], ['b', 'c']]],
  ['does not single out a group without responses', { a: 9, b: 6, c: 0 }, [['a'], ['b', 'c']]],
  ['does not rank the combined groups by count', { a: 1, b: 4, c: 2 }, [['a', 'b', 'c']]],
  ['reports nothing under 5 in all', { a: 2, b: 2 }, []],
  ['reports nothing without groups', {}, []],
])('%s', (_title, counts, expected) => {
  expect(planReportingGroups(counts)).toEqual(expected);
});

describe('for any response counts', () => {
  const countsArbitrary = fc
    .array(fc.nat(12), { maxLength: 10 })
    .map((counts) => Object.fromEntries(counts.map((count, index) => [`group-${index}`, count])));
  const assertProperty = (check) =>
    fc.assert(fc.property(countsArbitrary, check), { seed: 17, numRuns: 1000 });
  const sumCounts = (counts, groupIds) => groupIds.reduce((total, id) => total + counts[id], 0);

  it('reports every group exactly once, or none', () => {
    assertProperty((counts) => {
      const groupIds = Object.keys(counts);
      const expected = sumCounts(counts, groupIds) < MIN_RESPONSE_COUNT ? [] : groupIds;

      expect(planReportingGroups(counts).flat().sort()).toEqual(expected.sort());
    });
  });

  it('reports no group of fewer than 5', () => {
    assertProperty((counts) => {
      const sizes = planReportingGroups(counts).map((groupIds) => sumCounts(counts, groupIds));

      expect(sizes.filter((size) => size < MIN_RESPONSE_COUNT)).toEqual([]);
    });
  });

  it('leaves no difference of 1–4 between the total and any choice of reported groups', () => {
    assertProperty((counts) => {
      const choices = planReportingGroups(counts).reduce<string[][]>(
        (unions, groupIds) => unions.flatMap((union) => [union, [...union, ...groupIds]]),
        [[]],
      );
      const differences = choices
        .filter((union) => union.length > 0)
        .map((union) => Object.keys(counts).filter((id) => !union.includes(id)))
        .map((remainingIds) => sumCounts(counts, remainingIds));

      expect(differences.filter((size) => size > 0 && size < MIN_RESPONSE_COUNT)).toEqual([]);
    });
  });

  it('does not depend on the order of the groups', () => {
    assertProperty((counts) => {
      const reversed = Object.fromEntries(Object.entries<number>(counts).reverse());

      expect(planReportingGroups(reversed)).toEqual(planReportingGroups(counts));
    });
  });
});
