import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { MemberRow } from '@/components/directory/member-row';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ExpandableList } from '@/components/ui/expandable-list';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { hasPools, type CycleSettings } from '@/domain/cycles/cycle-settings';
import { closeCycleContract, previewCloseContract } from '@/domain/results/results-contracts';
import { formatCount } from '@/domain/text/format-count';
import { useAction } from '@/hooks/actions/use-action';
import { useAllMembers, useMembersById } from '@/hooks/directory/use-directory';
import { callFunction } from '@/lib/callables/call-function';

interface CloseCycleSheetProps {
  visible: boolean;
  cycle: Cycle;
  onClose: () => void;
}

function UnreviewedParticipants({ memberIds }: { memberIds: readonly string[] }): ReactElement | null {
  const membersById = useMembersById();
  const ids = new Set(memberIds);
  const members = useAllMembers().filter(({ id }) => ids.has(id));
  if (members.length === 0) return null;

  return (
    <>
      <SectionHeader
        compact
        title={`${formatCount(members.length, 'person', 'people')} would have no manager review`}
      />
      <ExpandableList
        items={members}
        renderItem={(member) => {
          const manager = membersById.get(member.managerId ?? '');
          return (
            <MemberRow
              key={member.id}
              member={member}
              subtitle={manager ? `Not submitted by ${manager.name}` : 'Has no manager'}
            />
          );
        }}
      />
    </>
  );
}

/** It mounts with the sheet, so it never shows stale figures. */
function ClosePreview({ cycle }: { cycle: Cycle }): ReactElement {
  const session = useSession();
  const { data: preview, isError } = useQuery({
    queryKey: ['close-preview', cycle.id],
    queryFn: () => callFunction(session, previewCloseContract, { cycleId: cycle.id }),
    gcTime: 0,
  });
  if (!preview && isError)
    return <Notice tone="warning" message="We couldn’t check how many reviews are unsubmitted." />;
  if (!preview) {
    return (
      <SkeletonGroup>
        <Skeleton height={44} />
      </SkeletonGroup>
    );
  }

  const noun = hasPools(cycle.settings) ? 'named review' : 'review';
  return (
    <>
      {preview.unsubmittedCount === 0 ? (
        <Notice tone="success" icon="check" message={`Every ${noun} is submitted.`} />
      ) : (
        <Notice
          tone="warning"
          icon="lock"
          message={`${formatCount(preview.unsubmittedCount, `unsubmitted ${noun}`)} will be locked.`}
        />
      )}
      {hasPools(cycle.settings) && (
        <Notice
          inline
          icon="groups"
          message="Anonymous reviews are locked too, and shown only where enough were submitted."
        />
      )}
      <UnreviewedParticipants memberIds={preview.unreviewedIds} />
    </>
  );
}

function describeNextStep({ release, hasCalibration }: CycleSettings): string {
  if (release === 'at_close')
    return 'This releases the results: everyone will be able to read the reviews about them.';
  return `Nobody sees their results yet: ${hasCalibration ? 'you calibrate ratings, then ' : ''}managers share them.`;
}

export function CloseCycleSheet({ cycle, ...sheetProps }: CloseCycleSheetProps): ReactElement {
  const session = useSession();
  const { showToast } = useToast();
  const closeCycle = useAction(async () => {
    await callFunction(session, closeCycleContract, { cycleId: cycle.id });
    sheetProps.onClose();
    showToast({ message: 'Cycle closed' });
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      title="Close this cycle?"
      message={`${describeNextStep(cycle.settings)} A closed cycle can’t be reopened.`}
      confirmLabel={
        cycle.settings.release === 'at_close' ? 'Close and release results' : 'Close and lock reviews'
      }
      destructive
      onConfirm={() => closeCycle.run()}
    >
      <ClosePreview cycle={cycle} />
    </ConfirmSheet>
  );
}
