import type { ReactElement } from 'react';

import { Author } from '@/components/reviews/authored-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ExpandableText } from '@/components/ui/expandable-text';
import { formatTimestamp } from '@/domain/dates/format-date';
import type { Release } from '@/domain/sharing/release';
import { useNow } from '@/hooks/dates/use-now';
import type { ReleaseState } from '@/hooks/results/use-subject-results';

export function ReleaseBadge({
  release,
  isPending,
}: Pick<ReleaseState, 'release' | 'isPending'>): ReactElement | null {
  if (isPending) return <Badge label="Not shared" tone="warning" />;
  if (!release) return null;
  return release.acknowledgement === 'given' ? (
    <Badge label="Acknowledged" tone="success" />
  ) : (
    <Badge label="Shared" tone="info" />
  );
}

/** Renders nothing until the subject has acknowledged. */
export function AcknowledgementCard({ release }: { release: Release }): ReactElement | null {
  const now = useNow();
  const { subjectId, acknowledgedAt, comment } = release;
  if (acknowledgedAt === null) return null;

  return (
    <Card>
      <Author
        authorId={subjectId}
        caption={`Acknowledged receipt · ${formatTimestamp(acknowledgedAt, now)}`}
      />
      {comment !== '' && <ExpandableText text={comment} />}
    </Card>
  );
}
