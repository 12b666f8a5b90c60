import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useOrganisation } from '@/context/identity-context';
import { getCalendarDate } from '@/domain/dates/calendar-date';
import { formatLongCalendarDate } from '@/domain/dates/format-date';
import { useCanDeleteOrganisation } from '@/hooks/privacy/use-delete-organisation';
import {
  useIsSoleAdmin,
  useOwnDeletionRequest,
  useSetDeletionRequest,
} from '@/hooks/privacy/use-deletion-requests';

import { DeletionEffects } from './deletion-effects';
import { DownloadDataRow } from './download-data-row';

function PendingNotice({ requestedAt }: { requestedAt: number }): ReactElement {
  const requestDate = formatLongCalendarDate(getCalendarDate(requestedAt, useOrganisation().timeZone));

  return (
    <Notice
      icon="hourglass-top"
      tone="warning"
      title="Your request is pending"
      message={`You asked on ${requestDate}. You can keep using Peerlight until an admin completes it.`}
    />
  );
}

function SoleAdminNotice(): ReactElement {
  const isOnlyMember = useCanDeleteOrganisation();

  return (
    <Notice
      icon="admin-panel-settings"
      tone="info"
      title="You’re the only admin"
      message={`Make someone else an admin first, so that your organisation isn’t left without one.${isOnlyMember ? ' As its only member, you can also delete it.' : ''}`}
      action={
        isOnlyMember
          ? { label: 'Delete organisation', onPress: () => router.navigate('/delete-organisation') }
          : { label: 'Go to Members', onPress: () => router.navigate('/members') }
      }
    />
  );
}

export function RequestDeletionScreen(): ReactElement {
  const organisation = useOrganisation();
  const { document: request } = useOwnDeletionRequest();
  const isSoleAdmin = useIsSoleAdmin();
  const [isConfirming, setIsConfirming] = useState(false);
  const setRequest = useSetDeletionRequest(() => setIsConfirming(false));

  const footer = request ? (
    <Button label="Withdraw request" variant="secondary" onPress={() => setRequest.run(false)} />
  ) : (
    <Button
      label="Request deletion"
      variant="destructive"
      disabled={isSoleAdmin}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <Screen title="Delete your data" footer={footer}>
      {request && <PendingNotice requestedAt={request.requestedAt} />}
      {isSoleAdmin && <SoleAdminNotice />}
      <Text tone="secondary">
        {`Once an admin at ${organisation.name} completes your request, you’re signed out on every phone and can’t sign in again.`}
      </Text>
      <Card>
        <DeletionEffects isOwnData />
      </Card>
      <ListGroup>
        <DownloadDataRow />
      </ListGroup>
      <ConfirmSheet
        visible={isConfirming}
        title="Ask to delete your data?"
        message="We’ll tell your admins. You can withdraw the request until one of them completes it. After that, it can’t be undone."
        confirmLabel="Send request"
        destructive
        onConfirm={() => setRequest.run(true)}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
