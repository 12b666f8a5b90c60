import { classifyStatusText, parseFlag } from './classify-status';
import type { RosterField } from './column-mapping';
import { isDateLike, parseDate } from './parse-date';
import { isAddressLike } from './read-cell';
import { hasMatchingMajority, type RosterColumn } from './sample-columns';

const SALUTATION_PATTERN = /^(mr|mrs|ms|miss|mx|dr|prof|sir|dame|rev|herr|frau|m|mme|mlle|sr|sra)\.?$/i;
const ACCESS_ROLE_PATTERN = /^(admin|user|member|owner|guest|employee|viewer|editor|standard)$/i;
const NUMBER_PATTERN = /^[\d\s.,$€£-]+$/;
const PERSONAL_DOMAIN_PATTERN =
  /@(gmail|googlemail|yahoo|hotmail|outlook|live|icloud|me|aol|gmx|proton|protonmail)\./i;
/** A column with more distinct values among its samples is free text. */
const MAX_STATUS_COUNT = 20;

export function isSalutation(value: string): boolean {
  return SALUTATION_PATTERN.test(value);
}

export function isFlag(value: string): boolean {
  return parseFlag(value) !== null;
}

export function isNumeric(value: string): boolean {
  return NUMBER_PATTERN.test(value);
}

export function isTextValue(value: string): boolean {
  return !isNumeric(value) && !value.includes('@') && !isFlag(value);
}

export function hasPersonalAddresses(column: RosterColumn): boolean {
  return hasMatchingMajority(column, (value) => PERSONAL_DOMAIN_PATTERN.test(value));
}

/** Whether the values are mostly statuses, and some of them exclude a person. */
export function hasStatusValues(column: RosterColumn): boolean {
  const statuses = [...new Set(column.samples)].map(classifyStatusText);
  const hasExcludingStatus = statuses.includes('left') || statuses.includes('guest');
  return hasExcludingStatus && hasMatchingMajority(column, (value) => classifyStatusText(value) !== null);
}

/** Whether the column's values are of the kind that `field` holds. */
export function hasValuesFor(column: RosterColumn, field: RosterField): boolean {
  switch (field) {
    case 'email':
      return column.samples.some(isAddressLike);
    case 'name':
    case 'firstName':
    case 'preferredFirstName':
    case 'lastName':
    case 'managerFirstName':
    case 'managerLastName':
    case 'department':
      return hasMatchingMajority(column, isTextValue);
    case 'jobTitle':
      return hasMatchingMajority(
        column,
        (value) => isTextValue(value) && !isSalutation(value) && !ACCESS_ROLE_PATTERN.test(value),
      );
    case 'manager':
      // An id can be 1, so only a flag in words marks an "Is manager" column.
      return hasMatchingMajority(column, (value) => !isFlag(value) || /\d/.test(value));
    case 'employeeId':
      return column.samples.length > 0;
    case 'startDate':
    case 'leavingDate':
      return (
        column.samples.some(isDateLike) ||
        hasMatchingMajority(column, (value) => !isFlag(value) && !!parseDate(value, null))
      );
    case 'activeFlag':
    case 'leftFlag':
      return hasMatchingMajority(column, isFlag);
    case 'status':
      return column.samples.length > 0 && new Set(column.samples).size <= MAX_STATUS_COUNT;
  }
}
