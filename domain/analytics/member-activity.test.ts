import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { canChangeActiveCount } from './member-activity';

it('is false for a member who was active the day before', () => {
  expect(canChangeActiveCount(0, millisecondsInDay)).toBe(false);
});

it('is true for the shortest gap that can cross the start of the window', () => {
  expect(canChangeActiveCount(0, 29 * millisecondsInDay - millisecondsInHour)).toBe(true);
});

it('is true for a new record', () => {
  expect(canChangeActiveCount(undefined, 0)).toBe(true);
});

it('is true for a removed record', () => {
  expect(canChangeActiveCount(0, undefined)).toBe(true);
});
