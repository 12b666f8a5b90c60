import type { ReactElement } from 'react';

import { useSession } from '@/context/session-context';
import { countWaitingCycles } from '@/domain/cycles/count-waiting-cycles';
import { hasUnsentInvitation } from '@/domain/members/invitations';
import { formatCount, formatInteger } from '@/domain/text/format-count';
import { useToday } from '@/hooks/dates/use-now';
import { useAvailableMembers } from '@/hooks/directory/use-directory';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { useManagerChanges } from '@/hooks/members/use-manager-changes';
import { usePendingDeletionRequests } from '@/hooks/privacy/use-deletion-requests';
import { createAllCyclesQuery } from '@/lib/cycles/cycle-queries';
import { DEFAULT_PAGE_SIZE } from '@/lib/live-queries/live-query';

import { AdminRow } from './admin-row';

export function MembersRow(): ReactElement {
  const members = useAvailableMembers();
  const invitedCount = members.filter(({ status }) => status === 'invited').length;
  const unsentCount = members.filter(hasUnsentInvitation).length;
  const activeLabel = `${formatInteger(members.length - invitedCount)} active`;

  return (
    <AdminRow
      title="Members"
      description={invitedCount > 0 ? `${activeLabel} · ${formatInteger(invitedCount)} invited` : activeLabel}
      icon="groups"
      tone="info"
      href="/members"
      waiting={[{ count: unsentCount, label: `${formatCount(unsentCount, 'invitation')} not sent` }]}
    />
  );
}

export function ManagerChangesRow(): ReactElement {
  const { own, incoming } = useManagerChanges();
  const count = incoming.length + (own ? 1 : 0);

  return (
    <AdminRow
      title="Manager changes"
      description="Requests to manage someone"
      icon="account-tree"
      tone="info"
      href="/manager-changes"
      waiting={[{ count, label: `${formatInteger(count)} to confirm` }]}
    />
  );
}

/** Counts among the newest page of cycles, whose listener the Review cycles screen shares. */
export function CyclesRow(): ReactElement {
  const { items } = useLiveQuery(createAllCyclesQuery(useSession()));
  const { overdueCount, calibratingCount } = countWaitingCycles(items, useToday());

  return (
    <AdminRow
      title="Review cycles"
      description="Create, follow and close reviews"
      icon="event-repeat"
      tone="brand"
      href="/cycles"
      waiting={[
        { count: overdueCount, label: `${overdueCount} overdue` },
        { count: calibratingCount, label: `${calibratingCount} to calibrate` },
      ]}
    />
  );
}

export function DeletionRequestsRow(): ReactElement {
  const { items, hasMore } = usePendingDeletionRequests();

  return (
    <AdminRow
      title="Deletion requests"
      description="Requests to delete personal data"
      icon="person-remove"
      href="/deletion-requests"
      waiting={[{ count: items.length, label: `${hasMore ? 'At least ' : ''}${items.length} pending` }]}
      maxCount={DEFAULT_PAGE_SIZE - 1}
    />
  );
}
