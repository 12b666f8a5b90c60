import { describeLocalWork } from './describe-local-work';

it.each([
  [0, 0, null],
  [1, 0, '1 unsent item'],
  [0, 2, '2 drafts'],
  [2, 1, '2 unsent items and 1 draft'],
])('describes %i unsent items and %i drafts', (unsentCount, draftCount, expectedText) => {
  expect(describeLocalWork({ unsentCount, draftCount })).toBe(expectedText);
});
