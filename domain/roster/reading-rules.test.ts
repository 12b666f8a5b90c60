import { runSteps } from '@/domain/scheduling/steps';

import { classifyStatus } from './classify-status';
import { parseDate } from './parse-date';
import { readRosterEntries } from './parse-roster';
import { readRosterTable } from './read-roster-table';
import { countOpenQuestions, createReadingRules, NO_ANSWERS, profileValues } from './reading-rules';

const TODAY = '2027-01-10';

function readColumn(title: string, values: string[], answers = NO_ANSWERS) {
  const table = readRosterTable(
    [`Email;${title}`, ...values.map((value, index) => `p${index}@example.com;${value}`)].join('\n'),
  );
  const valueProfile = runSteps(profileValues(table.records, table.suggestedMapping));
  const entries = readRosterEntries(
    table,
    table.suggestedMapping,
    createReadingRules(valueProfile, answers, TODAY),
  );
  return { valueProfile, entries, codes: entries.map(({ exclusion }) => exclusion?.code ?? null) };
}

describe('statuses', () => {
  it.each(['Terminated for Cause', 'Ex-employee', 'No longer employed', 'DEACTIVATED'])(
    'classifies %j as departed',
    (value) => {
      expect(classifyStatus('status', value)).toBe('left');
    },
  );

  it.each([
    'Status 7',
    '0',
    'T',
    'Future Start',
    'Not terminated',
    'Inactive - on leave',
    'Active until March',
    '退職',
  ])('leaves %j to the admin', (value) => {
    expect(classifyStatus('status', value)).toBeNull();
  });

  it('counts the distinct values, whatever their case', () => {
    const { valueProfile } = readColumn('Status', ['Left', 'Active', 'ACTIVE']);

    expect(valueProfile.statusValues.map(({ value, rowCount }) => [value, rowCount])).toEqual([
      ['Active', 2],
      ['Left', 1],
    ]);
  });

  it('asks about a blank where current staff are marked', () => {
    expect(countOpenQuestions(readColumn('Active', ['Yes', '']).valueProfile, NO_ANSWERS)).toBe(1);
  });

  it('imports a blank where only leavers are marked', () => {
    expect(readColumn('Status', ['Terminated', '']).codes).toEqual(['inactive_account', null]);
  });

  it('follows the admin’s answer', () => {
    const [{ key }] = readColumn('Status', ['Status 7']).valueProfile.statusValues;

    expect(
      readColumn('Status', ['Status 7'], { ...NO_ANSWERS, statuses: { [key]: 'current' } }).codes,
    ).toEqual([null]);
  });
});

describe('dates', () => {
  it.each([
    '2025-03-04',
    '2025-03-04T23:30:00-08:00',
    '2025/3/4',
    '20250304',
    '04-Mar-25',
    'Tuesday, March 4th, 2025',
    '4. März 2025',
    '45720',
  ])('reads %j without an order', (value) => {
    expect(parseDate(value, null)).toEqual({ date: '2025-03-04' });
  });

  it.each(['0000-00-00', '1900-01-01', '1970-01-01T00:00:00Z'])(
    'reads the placeholder %j as no date',
    (value) => {
      expect(parseDate(value, null)).toEqual({ date: null });
    },
  );

  it('reads the day number of a distant leaving date', () => {
    expect(parseDate('73050', null)).toEqual({ date: '2099-12-31' });
  });

  it('skips only a leaving date before today', () => {
    expect(readColumn('Leaving date', ['2027-01-09', TODAY]).codes).toEqual(['inactive_account', null]);
  });

  it('ignores a leaving date before the start date', () => {
    expect(readColumn('Leaving date;Start date', ['2020-01-01;2024-01-01']).codes).toEqual([null]);
  });

  it('leaves out a row whose leaving date is unreadable', () => {
    expect(readColumn('Leaving date', ['2099-01-01', 'soon']).codes).toEqual([null, 'uncertain_status']);
  });

  it('imports a row whose start date is unreadable, and reports the date', () => {
    expect(readColumn('Start date', ['2020-01-01', '31/02/2020']).entries[1]).toMatchObject({
      exclusion: null,
      unreadableStartDate: { code: 'unreadable_start_date' },
    });
  });

  it('takes the order that another date proves', () => {
    expect(readColumn('Start date', ['03/04/2025', '12/31/2024']).entries[0]?.row.startDate).toBe(
      '2025-03-04',
    );
  });

  it.each([[['03/04/2025']], [['03/04/2025', '12/31/2024', '31/12/2024']], [['25-03-14']]])(
    'asks for the order of %j',
    (values) => {
      expect(readColumn('Start date', values).valueProfile.dates.question?.example).toBe(values[0]);
    },
  );

  it('does not ask when the order makes no difference', () => {
    expect(readColumn('Start date', ['03/03/2025']).valueProfile.dates.question).toBeNull();
  });

  it('follows the admin’s order', () => {
    const { entries } = readColumn('Start date', ['03/04/2025'], { ...NO_ANSWERS, dateOrder: 'day_first' });

    expect(entries[0]?.row.startDate).toBe('2025-04-03');
  });
});
