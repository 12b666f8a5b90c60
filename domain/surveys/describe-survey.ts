import { formatPercentage } from '@/domain/analytics/calculate-percentage';
import { countCalendarDays } from '@/domain/dates/calendar-date';
import { formatCalendarDate } from '@/domain/dates/format-date';
import { FORMER_MEMBER_NAME } from '@/domain/members/member';
import { formatCount } from '@/domain/text/format-count';

import { MIN_RESPONSE_COUNT, UNASSIGNED_GROUP_ID } from './reporting-groups';
import type { Survey, SurveyQuestion } from './survey';
import type { SurveyScores } from './survey-scores';

/** Who will see what. Admins read the same sentences before they launch. */
export function describeSurveyVisibility(breakdown: Survey['breakdown']): string[] {
  return [
    'Your name isn’t stored with your answers. Admins see how many people have answered, and no list of who.',
    `After the close, admins see scores overall and by ${breakdown}, only for groups of ${MIN_RESPONSE_COUNT} or more answers. They can publish the overall scores to everyone.`,
    breakdown === 'team'
      ? `Your manager can see your team’s scores beside the overall ones, only if at least ${MIN_RESPONSE_COUNT} of you answer.`
      : 'Managers see only what is published.',
    'Only admins read comments: word for word, shuffled, and without your group or scores.',
    'At the close your response is deleted. Only scores and comments remain.',
  ];
}

export const ANONYMITY_LIMITS: readonly string[] = [
  'A comment’s own words can give you away.',
  'If everyone in a group answers alike, its score shows what each of them said.',
  'If everyone in a group answers, the count shows that you took part.',
  'People who compare their own answers can narrow down the rest.',
  'Someone with access to the database or its backups could match the time an answer was saved, or a very small group, to a person.',
];

export function describeCloseDate(closeDate: string, today: string): string {
  const date = formatCalendarDate(closeDate, today);
  return `Closes ${countCalendarDays(today, closeDate) <= 1 ? date.toLowerCase() : date}`;
}

export function formatEnps(enps: number | null): string {
  if (enps === null) return '–';
  return enps < 0 ? `−${-enps}` : `${enps > 0 ? '+' : ''}${enps}`;
}

export function formatScore({ kind }: Pick<SurveyQuestion, 'kind'>, score: number | null = null): string {
  return kind === 'agreement' ? formatPercentage(score) : formatEnps(score);
}

/** Returns "Up 4 points", "Down 1 point" or "No change". */
export function describeChange(change: number): string {
  if (change === 0) return 'No change';
  return `${change > 0 ? 'Up' : 'Down'} ${formatCount(Math.abs(change), 'point')}`;
}

export function getGroupName(
  groupId: string,
  breakdown: Survey['breakdown'],
  membersById: ReadonlyMap<string, { name: string }>,
): string {
  if (groupId === UNASSIGNED_GROUP_ID) return breakdown === 'team' ? 'No manager' : 'No department';
  return breakdown === 'team' ? `${membersById.get(groupId)?.name ?? FORMER_MEMBER_NAME}’s team` : groupId;
}

/** Returns "72% favourable · eNPS +20 · 24 answers", without the scores that the survey lacks. */
export function summariseScores({ favourable, enps, responseCount }: SurveyScores): string {
  return [
    ...(favourable === null ? [] : [`${favourable}% favourable`]),
    ...(enps === null ? [] : [`eNPS ${formatEnps(enps)}`]),
    formatCount(responseCount, 'answer'),
  ].join(' · ');
}
