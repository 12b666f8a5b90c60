import { calculateCoverage, isCoverageDue } from './meeting-coverage';

function createPairs(managerId: string, count: number, hasMet = true) {
  return Array.from({ length: count }, (_, index) => ({
    reportId: `${managerId}-${index}`,
    managerId,
    hasMet,
  }));
}

it('returns the share of a group of five', () => {
  expect(calculateCoverage([...createPairs('first', 3), ...createPairs('second', 2, false)], [])).toBe(60);
});

it.each([
  [0, 0],
  [1, 0],
  [5, 40],
  [9, 80],
  [10, 80],
])('returns the band for %i of 10', (metCount, lowerBound) => {
  const pairs = [...createPairs('first', metCount), ...createPairs('second', 10 - metCount, false)];

  expect(calculateCoverage(pairs, [])).toBe(lowerBound);
});

it('is due again the next day while no department has a figure', () => {
  expect(isCoverageDue({ coverage: [], coverageDate: '2027-03-10' }, '2027-03-11')).toBe(true);
});

it('withholds the share of a group of four', () => {
  expect(calculateCoverage(createPairs('manager', 4), [])).toBeNull();
});

it('withholds a share that covers four pairs besides an admin’s reports', () => {
  expect(calculateCoverage([...createPairs('admin', 6), ...createPairs('manager', 4)], ['admin'])).toBeNull();
});

it('withholds a share that covers four pairs besides an admin’s own', () => {
  expect(calculateCoverage(createPairs('manager', 5), ['manager-0'])).toBeNull();
});
