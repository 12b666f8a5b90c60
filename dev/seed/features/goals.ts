import { MEMBER_IDS } from '@/dev/seed/demo-ids';
import { getPastDate, getRelativeCalendarDate } from '@/dev/seed/relative-dates';
import type { SeededCompany } from '@/dev/seed/seeded-company';
import { writeDocuments } from '@/dev/seed/write-documents';
import { applyCheckIn, createCheckIn, createGoal } from '@/domain/goals/apply-goal-change';
import type { CheckIn } from '@/domain/goals/check-in';
import { toCheckInChange } from '@/domain/goals/check-in-form';
import type { Goal, GoalFields, GoalStatus } from '@/domain/goals/goal';
import type { KeyResultDefinition } from '@/domain/goals/key-result';

const { employee, manager, peer, longName, rightToLeftName } = MEMBER_IDS;

interface DemoGoal extends Partial<Omit<GoalFields, 'keyResults'>> {
  id: string;
  ownerId: string | null;
  title: string;
  ageInDays: number;
  /** An ended goal ends on its due date. */
  dueInDays: number;
  /** A title alone is done or not done. */
  keyResults?: [title: string, startValue?: number, targetValue?: number, unit?: string][];
  checkIns?: [ageInDays: number, status: GoalStatus, values: number[], note?: string][];
}

const DEMO_GOALS: DemoGoal[] = [
  {
    id: 'customer-trust',
    ownerId: null,
    title: 'Be the product that customers can rely on',
    description: 'Reliability was the first reason that customers gave for leaving last year.',
    ageInDays: 70,
    dueInDays: 110,
    keyResults: [
      ['Monthly churn', 3.2, 2, '%'],
      ['Net Promoter Score', 31, 45],
    ],
    checkIns: [
      [50, 'on_track', [3.1, 33]],
      [28, 'on_track', [2.9, 35], 'Support tickets about outages have halved.'],
      [6, 'on_track', [2.7, 37]],
    ],
  },
  {
    id: 'european-launch',
    ownerId: null,
    title: 'Launch in Germany and France',
    ageInDays: 45,
    dueInDays: 135,
    keyResults: [['New yearly revenue', 0, 400_000, '€'], ['Both translations live']],
    checkIns: [[4, 'at_risk', [60_000], 'The legal review is three weeks behind.']],
  },
  {
    id: 'calm-releases',
    ownerId: manager,
    title: 'Ship every week without drama',
    parentId: 'customer-trust',
    ageInDays: 50,
    dueInDays: 40,
    keyResults: [['Releases rolled back', 18, 5, '%']],
    checkIns: [
      [24, 'on_track', [14]],
      [3, 'on_track', [10], 'Staged roll-outs are paying off.'],
    ],
  },
  {
    id: 'reliable-checkout',
    ownerId: employee,
    title: 'Make mobile checkout fast and reliable',
    description: 'One in five payments starts on a phone, and those fail twice as often as the rest.',
    parentId: 'calm-releases',
    ageInDays: 56,
    dueInDays: 34,
    keyResults: [
      ['Time to pay', 8.5, 4, 'seconds'],
      ['Open checkout bugs', 24, 0, 'bugs'],
      ['Retry failed payments'],
    ],
    checkIns: [
      [47, 'on_track', [8, 21]],
      [38, 'on_track', [7.2, 17], 'Caching the basket saved almost a second.'],
      [29, 'at_risk', [7.2, 19], 'The payment provider’s new SDK broke two flows.'],
      [19, 'on_track', [6.4, 12]],
      [9, 'on_track', [5.9, 9, 1], 'Retries shipped on Tuesday. Address lookup is next.'],
    ],
  },
  {
    id: 'conference-talk',
    ownerId: employee,
    title: 'Give my first conference talk',
    visibility: 'owner_manager',
    ageInDays: 40,
    dueInDays: 80,
    checkIns: [
      [30, 'on_track', [], 'I have a topic: offline-first apps.'],
      [16, 'on_track', []],
      [2, 'at_risk', [], 'Both calls for papers close this month, and I have no abstract yet.'],
    ],
  },
  {
    id: 'graduate-mentoring',
    ownerId: employee,
    title: 'Mentor two graduates through their first release',
    outcome: 'achieved',
    reflection: 'Pairing for an hour a day did more than any document. Next time I’ll let them lead sooner.',
    ageInDays: 150,
    dueInDays: -60,
    keyResults: [['Graduates who have shipped', 0, 2]],
    checkIns: [
      [110, 'on_track', [1]],
      [65, 'on_track', [2]],
    ],
  },
  {
    id: 'search-migration',
    ownerId: peer,
    title: 'Move search off the old cluster',
    parentId: 'calm-releases',
    ageInDays: 60,
    dueInDays: 12,
    keyResults: [['Queries on the new cluster', 0, 100, '%']],
    checkIns: [
      [30, 'at_risk', [20]],
      [4, 'off_track', [35], 'Reindexing takes four times as long as we planned.'],
    ],
  },
  {
    id: 'accessibility-audit',
    ownerId: longName,
    title:
      'Pass the external accessibility audit on web, iOS and Android, with no critical finding left open',
    visibility: 'owner_manager',
    ageInDays: 75,
    dueInDays: -3,
    keyResults: [['Critical findings', 14, 0]],
    checkIns: [[21, 'on_track', [4]]],
  },
  {
    id: 'quiet-nights',
    ownerId: rightToLeftName,
    title: 'تقليل تنبيهات المناوبة الليلية',
    parentId: 'customer-trust',
    ageInDays: 30,
    dueInDays: 60,
    keyResults: [['Night alerts a week', 12, 3]],
    checkIns: [[1, 'on_track', [7]]],
  },
];

function createDemoGoal(orgId: string, demoGoal: DemoGoal): { goal: Goal; checkIns: CheckIn[] } {
  const {
    id,
    ownerId,
    ageInDays,
    dueInDays,
    keyResults = [],
    checkIns: checkInRows = [],
    ...overrides
  } = demoGoal;
  const fields: GoalFields = {
    description: '',
    dueDate: getRelativeCalendarDate(dueInDays),
    visibility: 'everyone',
    parentId: null,
    outcome: null,
    reflection: '',
    ...overrides,
    keyResults: keyResults.map(
      ([title, startValue, targetValue = 1, unit = ''], index): KeyResultDefinition => {
        const kind = startValue === undefined ? 'binary' : 'number';
        return { id: `result-${index}`, kind, title, startValue: startValue ?? 0, targetValue, unit };
      },
    ),
  };

  let goal = createGoal(
    { orgId, ownerId },
    { kind: 'create', goalId: id, fields, changedAt: Number(getPastDate(ageInDays)) },
  );
  const checkIns: CheckIn[] = [];
  for (const [checkInAge, status, values, note = ''] of checkInRows) {
    const valueTexts = Object.fromEntries(values.map((value, index) => [`result-${index}`, String(value)]));
    const change = toCheckInChange(goal, { status, valueTexts, note }, Number(getPastDate(checkInAge)));
    checkIns.push(createCheckIn(goal, `${id}-${checkInAge}`, change));
    goal = applyCheckIn(goal, change);
  }
  const endedAt = fields.outcome === null ? null : Number(getPastDate(-dueInDays));
  return { goal: { ...goal, outcome: fields.outcome, endedAt }, checkIns };
}

export async function seedFeature({ firestore, orgId }: SeededCompany): Promise<void> {
  const records = DEMO_GOALS.map((demoGoal) => createDemoGoal(orgId, demoGoal));
  await writeDocuments(
    firestore,
    'goals',
    records.map(({ goal }) => goal),
  );
  await writeDocuments(
    firestore,
    'goalCheckIns',
    records.flatMap(({ checkIns }) => checkIns),
  );
}
