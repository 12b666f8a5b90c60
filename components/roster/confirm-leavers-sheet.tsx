import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { Leaver } from '@/domain/roster/list-leavers';
import { formatCount } from '@/domain/text/format-count';

function describeConsequences(leavers: readonly Leaver[]): string {
  const invitedCount = leavers.filter(({ member }) => member.status === 'invited').length;
  const activeCount = leavers.length - invitedCount;
  const unassignedReportCount = leavers.flatMap(({ successorId, reportIds }) =>
    successorId ? [] : reportIds,
  ).length;
  return [
    activeCount > 0 &&
      `${formatCount(activeCount, 'member')} will be signed out at once. You can reactivate them at any time.`,
    invitedCount > 0 && `${formatCount(invitedCount, 'invitation')} will be revoked, which can’t be undone.`,
    unassignedReportCount > 0 &&
      `${formatCount(unassignedReportCount, 'person', 'people')} will have no active manager.`,
  ]
    .filter(Boolean)
    .join(' ');
}

interface ConfirmLeaversSheetProps {
  visible: boolean;
  leavers: readonly Leaver[];
  /** Called once the sheet has closed, because the import replaces the screen under it. */
  onConfirmed: () => void;
  onClose: () => void;
}

export function ConfirmLeaversSheet({
  visible,
  leavers,
  onConfirmed,
  onClose,
}: ConfirmLeaversSheetProps): ReactElement {
  const [isConfirmed, setIsConfirmed] = useState(false);

  return (
    <ConfirmSheet
      visible={visible}
      title={`Deactivate ${formatCount(leavers.length, 'leaver')}?`}
      message={describeConsequences(leavers)}
      confirmLabel="Deactivate and continue"
      destructive
      onConfirm={() => {
        setIsConfirmed(true);
        onClose();
      }}
      onClose={onClose}
      onClosed={() => {
        setIsConfirmed(false);
        if (isConfirmed) onConfirmed();
      }}
    />
  );
}
