import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { ACCEPTABLE_CODES, type AcceptableCode } from '@/domain/roster/roster-problem';
import { formatCount } from '@/domain/text/format-count';
import type { PreviewedRoster } from '@/hooks/roster/use-import-preview';
import type { LeaverChoices } from '@/hooks/roster/use-leaver-choices';

const ACCEPTANCE_LABELS: Record<AcceptableCode, { icon: IconName; title: string; subtitle: string }> = {
  different_name: {
    icon: 'badge',
    title: 'Accept different names',
    subtitle: 'If they’re the same people. Their names stay as they are.',
  },
  uneven_cells: {
    icon: 'table-rows',
    title: 'Accept uneven rows',
    subtitle: 'Then check that their values are in the right place.',
  },
};

export interface PreviewOptionsProps {
  roster: PreviewedRoster;
  shouldSendInvitations: boolean;
  onChangeShouldSendInvitations: (shouldSendInvitations: boolean) => void;
  onChangeAcceptedCodes: (acceptedCodes: AcceptableCode[]) => void;
}

export function PreviewOptions({
  roster: { preview, choices },
  leaverChoices: { leavers, selectedLeavers, setSelected },
  shouldSendInvitations,
  onChangeShouldSendInvitations,
  onChangeAcceptedCodes,
}: PreviewOptionsProps & { leaverChoices: LeaverChoices }): ReactElement {
  const { acceptedCodes } = choices;
  const offeredCodes = ACCEPTABLE_CODES.filter(
    (code) => acceptedCodes.includes(code) || preview.problems.some((problem) => problem.code === code),
  );
  const leaverIds = leavers.map(({ member }) => member.id);

  return (
    <ListGroup>
      {preview.added.length > 0 && (
        <SwitchRow
          icon="forward-to-inbox"
          title="Send invitations now"
          subtitle={shouldSendInvitations ? 'New members get an e-mail' : 'Send them later from Members'}
          value={shouldSendInvitations}
          onValueChange={onChangeShouldSendInvitations}
        />
      )}
      {leavers.length > 0 && (
        <SwitchRow
          icon="person-off"
          title="Deactivate leavers"
          subtitle={
            selectedLeavers.length > 0
              ? `${selectedLeavers.length} of ${leavers.length} chosen`
              : `${formatCount(leavers.length, 'member has', 'members have')} left and can still sign in`
          }
          value={selectedLeavers.length > 0}
          onValueChange={(isSelected) => setSelected(leaverIds, isSelected)}
        />
      )}
      {offeredCodes.map((code) => (
        <SwitchRow
          key={code}
          {...ACCEPTANCE_LABELS[code]}
          value={acceptedCodes.includes(code)}
          onValueChange={(isAccepted) =>
            onChangeAcceptedCodes(
              isAccepted ? [...acceptedCodes, code] : acceptedCodes.filter((other) => other !== code),
            )
          }
        />
      ))}
    </ListGroup>
  );
}
