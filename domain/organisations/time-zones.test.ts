import { describeTimeZone, searchTimeZones } from './time-zone-search';
import { isValidTimeZone } from './time-zones';

it('lists only valid time zones', () => {
  expect(searchTimeZones('').filter(({ id }) => !isValidTimeZone(id))).toEqual([]);
});

it.each(['', '+01:00', 'Europe/Atlantis'])('refuses the time zone %j', (timeZone) => {
  expect(isValidTimeZone(timeZone)).toBe(false);
});

it.each([
  ['são paulo', 'America/Sao_Paulo'],
  ['united kingdom', 'Europe/London'],
  ['kolkata', 'Asia/Calcutta'],
])('finds %s', (query, id) => {
  expect(searchTimeZones(query)).toMatchObject([{ id }]);
});

it('lists leadingIds first', () => {
  expect(searchTimeZones('', ['Europe/Zurich'])[0]?.id).toBe('Europe/Zurich');
});

it('describes an unlisted time zone by its id', () => {
  expect(describeTimeZone('America/Ciudad_Juarez')).toBe('America/Ciudad Juarez');
});
