import { describeSamples } from './sample-columns';

it('describes a column by its first two distinct values', () => {
  const column = { index: 0, title: 'Department', samples: ['Design', 'Design', 'Sales', 'Finance'] };

  expect(describeSamples(column)).toBe('Design · Sales');
});
