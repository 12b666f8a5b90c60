import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberRow } from '@/components/directory/member-row';
import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { MemberCycleLoader } from '@/components/reviews/member-cycle-loader';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import type { Nomination } from '@/domain/nominations/nomination';
import { useMembers } from '@/hooks/directory/use-directory';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import { createOwnNominationQuery } from '@/lib/nominations/nomination-queries';

import { NominationForm } from './nomination-form';

const TITLE = 'Your peers';

function SettledNomination({ nomination }: { nomination: Nomination }): ReactElement {
  const nominees = useMembers(nomination.nomineeIds);
  if (nomination.status !== 'approved') {
    return (
      <Notice icon="lock" message="The cycle closed before your peers were approved, so nobody was asked." />
    );
  }
  return (
    <>
      <Notice
        tone="success"
        icon="check"
        title="Approved"
        message={
          nominees.length > 0
            ? 'These colleagues were asked to review you.'
            : 'No peers were on the approved list.'
        }
      />
      <ListGroup>
        {nominees.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </ListGroup>
    </>
  );
}

function OwnNomination({ cycle }: { cycle: Cycle }): ReactElement {
  const {
    status,
    document: nomination,
    refresh,
  } = useLiveDocument(createOwnNominationQuery(useSession(), cycle.id));
  if (nomination && nomination.status !== 'approved' && cycle.status === 'open') {
    return <NominationForm title={TITLE} cycle={cycle} nomination={nomination} />;
  }
  return (
    <Screen title={TITLE} subtitle={cycle.name}>
      {nomination ? (
        <SettledNomination nomination={nomination} />
      ) : (
        <LiveStatusView status={status} onRetry={refresh} />
      )}
    </Screen>
  );
}

export function NominateScreen(): ReactElement {
  const { cycleId } = useLocalSearchParams<{ cycleId: string }>();
  return (
    <MemberCycleLoader cycleId={cycleId} title={TITLE}>
      {(cycle) => <OwnNomination cycle={cycle} />}
    </MemberCycleLoader>
  );
}
