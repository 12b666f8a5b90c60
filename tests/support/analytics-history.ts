import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';

export const MANAGER_IDS = ['manager-large', 'manager-small'] as const;
export const VALUE_TAGS = ['Teamwork', 'Craft'];

const DEPARTMENTS = ['Sales', 'Design', null];
const LARGE_TEAM_SIZE = 44;
const MEMBER_COUNT = 56;
const MAX_CHANGE_COUNT = 12;
const EMPLOYEE_IDS = Array.from({ length: MEMBER_COUNT }, (_, index) => `member-${index}`);

/** The window that ends at each `time` contains a daylight-saving change. */
export const DAYLIGHT_SAVING_CASES = [
  { timeZone: 'Europe/London', time: '2027-04-12T23:10:00Z' },
  { timeZone: 'America/New_York', time: '2027-11-08T04:30:00Z' },
  // The change is 30 minutes here.
  { timeZone: 'Australia/Lord_Howe', time: '2027-10-20T02:00:00Z' },
  // The change skips midnight here.
  { timeZone: 'America/Santiago', time: '2027-10-04T12:00:00Z' },
];

const DATE_FORMATTERS = new Map(
  DAYLIGHT_SAVING_CASES.map(({ timeZone }) => [timeZone, new Intl.DateTimeFormat('en-CA', { timeZone })]),
);

/** Returns `YYYY-MM-DD`. `timeZone` is that of one of `DAYLIGHT_SAVING_CASES`. */
export function formatLocalDate(time: number, timeZone: string) {
  return String(DATE_FORMATTERS.get(timeZone)?.format(time));
}

/** Returns the start of tomorrow and of each day in the last 62, latest first, found by scanning the clock. */
function findDayStarts(now: number, timeZone: string) {
  const stepMs = 30 * millisecondsInMinute;
  const dayStarts: number[] = [];
  let time = Math.floor((now + 2 * millisecondsInDay) / stepMs) * stepMs;
  for (; time > now - 62 * millisecondsInDay; time -= stepMs) {
    if (formatLocalDate(time, timeZone) !== formatLocalDate(time - 1, timeZone)) dayStarts.push(time);
  }
  return dayStarts.slice(dayStarts.findLastIndex((dayStart) => dayStart > now));
}

function createTimeArbitrary(now: number, timeZone: string) {
  const dayStarts = findDayStarts(now, timeZone);
  const windowEdges = dayStarts.filter((_, index) => index % 30 === 0);
  const createEdgeArbitrary = (edges: number[]) =>
    fc.constantFrom(...edges.flatMap((edge) => [edge - 1, edge]));
  return fc.oneof(
    createEdgeArbitrary(windowEdges),
    createEdgeArbitrary(dayStarts),
    fc.integer({ min: now - 62 * millisecondsInDay, max: now }),
    fc.integer({ min: 0, max: 380 * 24 }).map((hourCount) => now - hourCount * millisecondsInHour),
  );
}

function createCycleArbitrary(...statuses: string[]) {
  const assignment = fc.record({
    subjectId: fc.constantFrom(...EMPLOYEE_IDS, ...MANAGER_IDS),
    status: fc.constantFrom('not_started', 'draft', 'submitted'),
  });
  return fc.record({
    status: fc.constantFrom(...statuses),
    assignments: fc.array(assignment, { minLength: 10, maxLength: 15 }),
  });
}

export function createHistoryArbitrary({ timeZone, time }: (typeof DAYLIGHT_SAVING_CASES)[number]) {
  const now = Date.parse(time);
  const createdAt = createTimeArbitrary(now, timeZone);
  const memberId = fc.constantFrom(...EMPLOYEE_IDS, ...MANAGER_IDS);
  const eventCounts = { minLength: 20, maxLength: 35 };

  return fc.record({
    now: fc.constant(now),
    timeZone: fc.constant(timeZone),
    memberChanges: fc.array(
      fc.tuple(
        fc.constantFrom(...EMPLOYEE_IDS),
        fc.oneof(
          fc.record({ managerId: fc.constantFrom(...MANAGER_IDS, null) }),
          fc.record({ department: fc.constantFrom(...DEPARTMENTS) }),
          fc.record({ status: fc.constantFrom('invited', 'deactivated', 'deleted') }),
        ),
      ),
      { minLength: 8, maxLength: MAX_CHANGE_COUNT },
    ),
    activityTimes: fc.dictionary(memberId, createdAt, { minKeys: 10, maxKeys: 12 }),
    /** Each pair's one meeting, for former managers too. */
    meetings: fc.uniqueArray(
      fc.record({
        managerId: fc.constantFrom(...MANAGER_IDS),
        reportId: fc.constantFrom(...EMPLOYEE_IDS),
        dayOffset: fc.constantFrom(-31, -30, -12, -7, 0, 1),
        isSkipped: fc.constantFrom(false, false, false, true),
      }),
      { minLength: 60, maxLength: 90, selector: ({ managerId, reportId }) => `${managerId}_${reportId}` },
    ),
    feedback: fc.array(fc.record({ fromId: memberId, toId: memberId, createdAt }), eventCounts),
    recognition: fc.array(
      fc.record({
        fromId: memberId,
        recipientIds: fc.uniqueArray(memberId, { minLength: 1, maxLength: 10 }),
        valueTag: fc.constantFrom(...VALUE_TAGS, 'Removed tag', null),
        isDeleted: fc.constantFrom(false, false, false, true),
        createdAt,
      }),
      eventCounts,
    ),
    /** Orders the deliveries of the triggers. */
    deliverySeed: fc.integer(),
    cycles: fc.tuple(createCycleArbitrary('open', 'closed'), createCycleArbitrary('draft', 'open', 'closed')),
  });
}

export type History =
  ReturnType<typeof createHistoryArbitrary> extends fc.Arbitrary<infer Value> ? Value : never;

/** Applies the history's changes in order. The large team keeps more than 30 reports whatever they are. */
export function listCurrentMembers({ memberChanges, activityTimes }: History) {
  const [largeTeamManagerId, smallTeamManagerId] = MANAGER_IDS;
  const initialMembers: { id: string; managerId: string | null; status: string }[] = [
    { id: largeTeamManagerId, managerId: null, status: 'active' },
    { id: smallTeamManagerId, managerId: largeTeamManagerId, status: 'active' },
    ...EMPLOYEE_IDS.map((id, index) => ({
      id,
      managerId: index < LARGE_TEAM_SIZE ? largeTeamManagerId : smallTeamManagerId,
      status: 'active',
    })),
  ];
  return initialMembers.map((initialMember, index) => {
    const department = DEPARTMENTS[index % DEPARTMENTS.length] ?? null;
    const member = memberChanges
      .filter(([id]) => id === initialMember.id)
      .reduce((current, [, changes]) => ({ ...current, ...changes }), { ...initialMember, department });
    // Only an active member has an activity record, and a deletion clears the department.
    return {
      ...member,
      department: member.status === 'deleted' ? null : member.department,
      lastActiveAt: member.status === 'active' ? activityTimes[member.id] : undefined,
    };
  });
}
