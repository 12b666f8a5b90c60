import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import {
  OUTCOME_LABELS,
  STATUS_LABELS,
  type Goal,
  type GoalOutcome,
  type GoalStatus,
} from '@/domain/goals/goal';

interface Appearance {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const STATUS_APPEARANCES: Record<GoalStatus, Appearance> = {
  on_track: { label: STATUS_LABELS.on_track, icon: 'trending-up', tone: 'success' },
  at_risk: { label: STATUS_LABELS.at_risk, icon: 'warning-amber', tone: 'warning' },
  off_track: { label: STATUS_LABELS.off_track, icon: 'trending-down', tone: 'error' },
};

export const OUTCOME_APPEARANCES: Record<GoalOutcome, Appearance> = {
  achieved: { label: OUTCOME_LABELS.achieved, icon: 'emoji-events', tone: 'success' },
  partly_achieved: { label: OUTCOME_LABELS.partly_achieved, icon: 'timelapse', tone: 'info' },
  dropped: { label: OUTCOME_LABELS.dropped, icon: 'block', tone: 'neutral' },
};

export function getGoalAppearance({ outcome, checkInStatus, checkedInAt }: Goal): Appearance {
  if (outcome !== null) return OUTCOME_APPEARANCES[outcome];
  return checkedInAt === null
    ? { label: 'No check-in yet', icon: 'flag', tone: 'neutral' }
    : STATUS_APPEARANCES[checkInStatus];
}
