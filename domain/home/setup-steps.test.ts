import { addCalendarDays } from '@/domain/dates/calendar-date';
import { DEFAULT_VALUE_TAGS } from '@/domain/organisations/value-tags';

import { isNewOrganisation, listSetupSteps, SETUP_PERIOD_DAYS } from './setup-steps';

describe('isNewOrganisation', () => {
  const organisation = { createdAt: Date.parse('2027-01-11T12:00:00Z'), timeZone: 'Europe/London' };

  it.each([
    [SETUP_PERIOD_DAYS, 5, true],
    [SETUP_PERIOD_DAYS + 1, 5, false],
    [365, 1, true],
  ])('after %i days with %i members returns %s', (ageInDays, memberCount, expected) => {
    expect(isNewOrganisation(organisation, memberCount, addCalendarDays('2027-01-11', ageInDays))).toBe(
      expected,
    );
  });
});

describe('listSetupSteps', () => {
  const initialState = {
    organisation: { valueTags: DEFAULT_VALUE_TAGS },
    members: [{ managerId: null }],
    hasOpenedSettings: false,
    hasCycle: false,
  };

  it.each([
    ['no change', {}, []],
    ['a second member', { members: [{ managerId: null }, { managerId: null }] }, ['members']],
    ['a manager', { members: [{ managerId: null }, { managerId: 'ada' }] }, ['members', 'reporting_lines']],
    ['edited values', { organisation: { valueTags: ['Craft'] } }, ['settings']],
    ['a visit to the settings', { hasOpenedSettings: true }, ['settings']],
    ['a cycle', { hasCycle: true }, ['cycle']],
  ])('marks the steps that %s completes', (_, changes, expectedIds) => {
    const steps = listSetupSteps({ ...initialState, ...changes });

    expect(steps.filter(({ isDone }) => isDone).map(({ id }) => id)).toEqual(expectedIds);
  });
});
