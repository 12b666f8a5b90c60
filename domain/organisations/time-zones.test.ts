import { getCalendarDate } from '@/domain/dates/calendar-date';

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
  ['UK', 'Europe/London'],
  ['UAE', 'Asia/Dubai'],
  ['Mumbai', 'Asia/Kolkata'],
  ['calcutta', 'Asia/Kolkata'],
  ['Beijing', 'Asia/Shanghai'],
  ['San Francisco', 'America/Los_Angeles'],
  ['Europe/Berlin', 'Europe/Berlin'],
  ['GMT', 'UTC'],
])('finds %s first', (query, id) => {
  expect(searchTimeZones(query)[0]).toMatchObject({ id });
});

it('finds a time zone by its abbreviation', () => {
  expect(searchTimeZones('GMT').map(({ id }) => id)).toContain('Europe/London');
});

it('does not match inside a word', () => {
  expect(searchTimeZones('UK').map(({ id }) => id)).not.toContain('Pacific/Chuuk');
});

it('lists leadingIds first, under their current name', () => {
  expect(searchTimeZones('', ['Asia/Calcutta'])[0]?.id).toBe('Asia/Kolkata');
});

it('describes an unlisted time zone by its id', () => {
  expect(describeTimeZone('America/New_Town')).toBe('America/New Town');
});

describe('on a system that lacks newer ids', () => {
  const MISSING_IDS = ['Europe/Kyiv', 'America/Ciudad_Juarez'];
  const { DateTimeFormat } = Intl;

  beforeEach(() => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (MISSING_IDS.includes(options?.timeZone)) throw new Error('Invalid timezone name!');
      return new DateTimeFormat(locale, options);
    });
  });
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['Europe/Kyiv', '2027-07-01T20:59Z', '2027-07-01'],
    ['Europe/Kyiv', '2027-07-01T21:00Z', '2027-07-02'],
    ['America/Ciudad_Juarez', '2027-07-02T05:59Z', '2027-07-01'],
    ['America/Ciudad_Juarez', '2027-07-02T06:00Z', '2027-07-02'],
  ])('returns the date in %s at %s', (timeZone, time, expected) => {
    expect(getCalendarDate(Date.parse(time), timeZone)).toBe(expected);
  });

  it('accepts a listed id', () => {
    expect(isValidTimeZone('Europe/Kyiv')).toBe(true);
  });

  it('uses the device’s date for an id that is not listed either', () => {
    expect(getCalendarDate(new Date(2027, 6, 1, 12).getTime(), 'America/New_Town')).toBe('2027-07-01');
  });
});
