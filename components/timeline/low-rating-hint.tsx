import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useOrganisation } from '@/context/identity-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { formatDateWithYear } from '@/domain/dates/format-date';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import { hasConstructiveFeedbackSince } from '@/domain/timeline/low-rating';
import { getPeriodStartDate } from '@/domain/timeline/review-period';
import { useGivenFeedback } from '@/hooks/feedback/use-given-feedback';

interface LowRatingHintProps {
  cycle: Cycle;
  report: DirectoryMember;
  onAddToAgenda: () => void;
}

/** Renders nothing until the server confirms that the member sent `report` no constructive feedback in the period. */
export function LowRatingHint({ cycle, report, onAddToAgenda }: LowRatingHintProps): ReactElement | null {
  const { timeZone } = useOrganisation();
  const { items, isSynced } = useGivenFeedback({ tone: 'constructive', personId: report.id });
  const sinceDate = getPeriodStartDate(cycle);
  if (!isSynced || hasConstructiveFeedbackSince(items, sinceDate, timeZone)) return null;

  const name = getFirstName(report);
  return (
    <Notice
      tone="info"
      icon="lock"
      title={`Would this surprise ${name}?`}
      message={`You’re giving a low rating, and you haven’t sent ${name} constructive feedback here since ${formatDateWithYear(sinceDate)}. Only you see this hint.`}
      action={{ label: 'Add to next 1:1', onPress: onAddToAgenda }}
    />
  );
}
