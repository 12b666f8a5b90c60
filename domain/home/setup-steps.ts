import { countCalendarDays, getCalendarDate } from '@/domain/dates/calendar-date';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import type { Organisation } from '@/domain/organisations/organisation';
import { DEFAULT_VALUE_TAGS } from '@/domain/organisations/value-tags';

export const SETUP_PERIOD_DAYS = 30;

export interface SetupStep {
  id: 'members' | 'reporting_lines' | 'settings' | 'cycle';
  isDone: boolean;
}

interface SetupState {
  organisation: Pick<Organisation, 'valueTags'>;
  members: readonly Pick<DirectoryMember, 'managerId'>[];
  /** The defaults may need no change, so opening the settings also completes this step. */
  hasOpenedSettings: boolean;
  hasCycle: boolean;
}

/** An organisation with one member counts as new, regardless of `createdAt`. */
export function isNewOrganisation(
  { createdAt, timeZone }: Pick<Organisation, 'createdAt' | 'timeZone'>,
  memberCount: number,
  today: string,
): boolean {
  const ageInDays = countCalendarDays(getCalendarDate(createdAt, timeZone), today);
  return memberCount <= 1 || ageInDays <= SETUP_PERIOD_DAYS;
}

export function listSetupSteps({
  organisation,
  members,
  hasOpenedSettings,
  hasCycle,
}: SetupState): SetupStep[] {
  const hasOwnValues = organisation.valueTags.join() !== DEFAULT_VALUE_TAGS.join();
  return [
    { id: 'members', isDone: members.length > 1 },
    { id: 'reporting_lines', isDone: members.some(({ managerId }) => managerId !== null) },
    { id: 'settings', isDone: hasOwnValues || hasOpenedSettings },
    { id: 'cycle', isDone: hasCycle },
  ];
}

export function countDoneSteps(steps: readonly SetupStep[]): number {
  return steps.filter(({ isDone }) => isDone).length;
}
