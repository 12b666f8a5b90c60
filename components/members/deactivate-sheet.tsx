import type { ReactElement } from 'react';

import { UnfinishedReviews } from '@/components/results/unfinished-reviews';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useCurrentMember } from '@/context/identity-context';
import { getFirstName } from '@/domain/directory/directory-member';
import { formatCount } from '@/domain/text/format-count';
import { useReports } from '@/hooks/directory/use-directory';
import { useSuccessorChoice } from '@/hooks/members/use-member-choice';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';

import { ConfirmationNotice } from './confirmation-notice';
import { ManagerField } from './manager-field';
import type { MemberSheetProps } from './member-sheet-props';

export function DeactivateSheet({ member, ...sheetProps }: MemberSheetProps): ReactElement {
  const {
    choice: successorId,
    setChoice: setSuccessorId,
    save,
  } = useSuccessorChoice(member, sheetProps.onClose);
  const reportCount = useReports(member.id).length;
  const currentMemberId = useCurrentMember().id;
  const isCurrentMember = currentMemberId === member.id;
  const teamLabel = successorId === null ? 'Deactivate without moving' : 'Move and deactivate';
  // Above the keyboard only the search field and its matches fit.
  const isSearching = useIsKeyboardVisible() && reportCount > 0 && successorId === null;

  const footer = (
    <>
      <Button
        label={reportCount > 0 ? teamLabel : 'Deactivate member'}
        variant="destructive"
        onPress={() => save(successorId)}
      />
      <Button label="Cancel" variant="secondary" onPress={sheetProps.onClose} />
    </>
  );

  return (
    <BottomSheet
      {...sheetProps}
      title={isCurrentMember ? 'Deactivate yourself?' : `Deactivate ${getFirstName(member)}?`}
      footer={!isSearching && footer}
      onClosed={() => setSuccessorId(null)}
    >
      {!isSearching && (
        <Text tone="secondary">
          {isCurrentMember
            ? 'You’ll be signed out at once, and only another admin can let you back in.'
            : 'They’ll be signed out at once. Their history stays, and you can reactivate them at any time.'}
        </Text>
      )}
      {reportCount > 0 && (
        <>
          <SectionHeader
            compact
            title={`A new manager for ${formatCount(reportCount, 'direct report')}`}
            subtitle="Without an active manager, they have no 1:1s or manager review."
          />
          <ManagerField member={member} managerId={successorId} onChange={setSuccessorId} />
          {successorId === currentMemberId && <ConfirmationNotice subject="each report" />}
        </>
      )}
      {!isSearching && <UnfinishedReviews reviewerId={member.id} />}
    </BottomSheet>
  );
}
