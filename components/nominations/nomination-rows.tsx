import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import type { Cycle } from '@/domain/cycles/cycle';
import { getFirstName } from '@/domain/directory/directory-member';
import type { Nomination } from '@/domain/nominations/nomination';
import { describeDueDate } from '@/domain/reviews/assignment-status';
import { formatCount } from '@/domain/text/format-count';
import { formatNameList } from '@/domain/text/format-name-list';
import { useToday } from '@/hooks/dates/use-now';
import { useMembers } from '@/hooks/directory/use-directory';
import { MAX_LISTED_APPROVAL_COUNT } from '@/lib/nominations/nomination-queries';

export function NominationRow({
  cycle,
  nomination: { status, nomineeIds },
}: {
  cycle: Cycle;
  nomination: Nomination;
}): ReactElement {
  const today = useToday();
  const subtitles: Record<Nomination['status'], string> = {
    not_started: describeDueDate(cycle.nominationDueDate ?? cycle.dueDate, today),
    waiting: `${nomineeIds.length} nominated · Waiting for approval`,
    approved: `${formatCount(nomineeIds.length, 'peer')} approved`,
  };

  return (
    <ListRow
      icon="diversity-3"
      iconTone={status === 'not_started' ? 'brand' : 'success'}
      title={status === 'not_started' ? 'Nominate your peers' : 'Your peers'}
      subtitle={subtitles[status]}
      onPress={() => router.navigate(`/reviews/nominate/${cycle.id}`)}
    />
  );
}

export function ApprovalRow({
  cycle,
  subjectIds,
}: {
  cycle: Cycle;
  subjectIds: readonly string[];
}): ReactElement {
  const names = useMembers(subjectIds).map(getFirstName);

  return (
    <ListRow
      icon="how-to-reg"
      title="Approve your team’s peers"
      subtitle={
        names.length < MAX_LISTED_APPROVAL_COUNT
          ? `From ${formatNameList(names)}`
          : `From ${names.length} people or more`
      }
      onPress={() => router.navigate(`/reviews/approve/${cycle.id}`)}
    />
  );
}
