import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { StatusLine } from '@/components/reviews/status-badge';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useSession } from '@/context/session-context';
import { getDueDate } from '@/domain/cycles/cycle-dates';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import { ASSIGNMENT_KIND_LABELS } from '@/domain/reviews/assignment';
import { describeDueDate, getDisplayStatus } from '@/domain/reviews/assignment-status';
import { useToday } from '@/hooks/dates/use-now';
import { useReportReviews } from '@/hooks/timeline/use-report-reviews';

/** The status of the self and manager reviews of `report` in the open cycles. */
export function ReportReviews({ report }: { report: DirectoryMember }): ReactElement | null {
  const { memberId } = useSession();
  const { status, reviews } = useReportReviews(report.id);
  const today = useToday();
  if (status !== 'ready' && reviews.length === 0) return null;

  return (
    <>
      <SectionHeader compact title="Reviews" />
      <ListGroup>
        {reviews.length === 0 && (
          <ListRow
            icon="rate-review"
            iconTone="neutral"
            title="No review under way"
            subtitle={`${getFirstName(report)} isn’t in an open cycle.`}
          />
        )}
        {reviews.map(({ cycle, assignment }) => {
          const { id, kind, reviewerId } = assignment;
          const isOwn = reviewerId === memberId;
          const dueText = describeDueDate(getDueDate(cycle, kind), today);
          return (
            <ListRow
              key={id}
              icon={kind === 'self' ? 'person' : 'rate-review'}
              title={isOwn ? 'Your review' : ASSIGNMENT_KIND_LABELS[kind]}
              subtitle={cycle.name}
              onPress={() =>
                router.navigate(isOwn ? `/reviews/${id}` : `/reviews/team/${cycle.id}/${report.id}`)
              }
            >
              <StatusLine
                status={getDisplayStatus(assignment, cycle, today)}
                caption={assignment.status === 'submitted' ? undefined : dueText}
              />
            </ListRow>
          );
        })}
      </ListGroup>
    </>
  );
}
