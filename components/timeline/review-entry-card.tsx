import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { useOrganisation } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { getFirstName } from '@/domain/directory/directory-member';
import { getRatingLabel } from '@/domain/reviews/answers';
import { areResultsReleased, canReadReview } from '@/domain/reviews/review-visibility';
import { findSummaryCitation } from '@/domain/timeline/citation';
import type { EntryOfKind } from '@/domain/timeline/timeline-entry';
import { useMember } from '@/hooks/directory/use-directory';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import { useReleaseState } from '@/hooks/results/use-subject-results';
import { createCycleQuery } from '@/lib/reviews/review-queries';

import { EntryCard, type EntryOptions } from './entry-card';

type ReviewEntryCardProps = EntryOptions & { entry: EntryOfKind<'review'> };

const LEADING_ICON = <IconTile icon="fact-check" tone="info" />;

function LoadedReviewCard({
  entry,
  cycle,
  ...options
}: ReviewEntryCardProps & { cycle: Cycle }): ReactElement {
  const { memberId } = useSession();
  const { timeZone } = useOrganisation();
  const { relation, release, isPending } = useReleaseState(cycle, entry.subjectId);
  const isReleased = areResultsReleased(cycle, release !== undefined);
  const canReadRating = canReadReview('final_rating', { relation, isReleased, isAuthor: false });
  const rating = canReadRating ? release?.overallRating : null;
  const isOwn = relation === 'subject';
  const subject = useMember(entry.subjectId);
  const readers = isOwn ? 'you, your manager' : `${getFirstName(subject)}, you`;

  return (
    <EntryCard
      {...options}
      leading={LEADING_ICON}
      title={cycle.name}
      caption="Review"
      date={entry.date}
      text={release?.summary}
      href={isOwn ? `/reviews/results/${cycle.id}` : `/reviews/results/${cycle.id}/${entry.subjectId}`}
      citation={release ? findSummaryCitation(release, cycle, memberId, timeZone) : null}
      badges={
        rating ? (
          <Badge label={`${rating} · ${getRatingLabel(rating, cycle.settings.ratingLabels)}`} tone="brand" />
        ) : (
          isPending && <Badge label="Not shared yet" tone="warning" icon="schedule" />
        )
      }
      readers={
        isReleased && (
          <Notice inline icon="lock" message={`Only ${readers} and admins can read the results.`} />
        )
      }
    />
  );
}

export function ReviewEntryCard({ entry, ...options }: ReviewEntryCardProps): ReactElement {
  const { document: cycle } = useLiveDocument(createCycleQuery(useSession(), entry.cycleId));

  return cycle ? (
    <LoadedReviewCard {...options} entry={entry} cycle={cycle} />
  ) : (
    <EntryCard leading={LEADING_ICON} title="Review" date={entry.date} citation={null} />
  );
}
