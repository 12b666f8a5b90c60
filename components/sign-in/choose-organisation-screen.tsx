import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useSignInFlow } from '@/context/sign-in-context';
import { ROLE_LABELS } from '@/domain/members/member';
import type { VerifiedAddress } from '@/domain/sign-in/sign-in';
import { useSelectMembership } from '@/hooks/sign-in/use-select-membership';
import { useTheme } from '@/hooks/use-theme';

import { StepHeader } from './step-header';

function OrganisationChooser({ email, signInToken, memberships }: VerifiedAddress): ReactElement {
  const { colors } = useTheme();
  const { selectMembership, pendingMemberId, refusalMessage } = useSelectMembership(signInToken);

  return (
    <Screen>
      <StepHeader icon="apartment" title="Choose an organisation">
        <Text variant="bodyStrong">{email}</Text> belongs to more than one.
      </StepHeader>
      {refusalMessage && <Notice icon="error-outline" tone="error" message={refusalMessage} />}
      <ListGroup>
        {memberships.map(({ memberId, organisationName, role, isInvited }) => (
          <ListRow
            key={memberId}
            title={organisationName}
            subtitle={ROLE_LABELS[role]}
            leading={<Avatar name={organisationName} size={44} />}
            trailing={
              memberId === pendingMemberId ? (
                <ActivityIndicator color={colors.brand} />
              ) : (
                isInvited && <Badge label="Invited" tone="info" />
              )
            }
            disabled={pendingMemberId !== null && memberId !== pendingMemberId}
            onPress={() => selectMembership(memberId)}
          />
        ))}
      </ListGroup>
      <Notice inline message="To switch later, sign out from Profile and sign in again." />
    </Screen>
  );
}

export function ChooseOrganisationScreen(): ReactElement {
  const { verifiedAddress } = useSignInFlow();
  return verifiedAddress ? <OrganisationChooser {...verifiedAddress} /> : <Redirect href="/sign-in" />;
}
