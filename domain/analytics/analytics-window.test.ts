import {
  getPreviousWindow,
  getWindow,
  isPartialWeek,
  listTrendMonths,
  splitIntoWeeks,
} from './analytics-window';

describe('getWindow', () => {
  it('covers today and the 29 days before', () => {
    expect(getWindow('2028-03-10')).toEqual({ startDate: '2028-02-10', endDate: '2028-03-10' });
  });
});

describe('getPreviousWindow', () => {
  it('covers the 30 days that end before the window starts', () => {
    expect(getPreviousWindow(getWindow('2027-01-30'))).toEqual({
      startDate: '2026-12-02',
      endDate: '2026-12-31',
    });
  });
});

describe('splitIntoWeeks', () => {
  it('starts a week on each Monday', () => {
    expect(splitIntoWeeks(getWindow('2027-01-04'))).toEqual([
      { startDate: '2026-12-06', endDate: '2026-12-06' },
      { startDate: '2026-12-07', endDate: '2026-12-13' },
      { startDate: '2026-12-14', endDate: '2026-12-20' },
      { startDate: '2026-12-21', endDate: '2026-12-27' },
      { startDate: '2026-12-28', endDate: '2027-01-03' },
      { startDate: '2027-01-04', endDate: '2027-01-04' },
    ]);
  });
});

describe('isPartialWeek', () => {
  it('marks only weeks of fewer than seven days', () => {
    expect(splitIntoWeeks(getWindow('2027-01-10')).map(isPartialWeek)).toEqual([
      true,
      false,
      false,
      false,
      false,
    ]);
  });
});

describe('listTrendMonths', () => {
  it('starts with the whole month 11 months ago, and ends today', () => {
    const months = listTrendMonths('2029-01-31');

    expect([months.length, months[0], months.at(-1)]).toEqual([
      12,
      { startDate: '2028-02-01', endDate: '2028-02-29' },
      { startDate: '2029-01-01', endDate: '2029-01-31' },
    ]);
  });
});
