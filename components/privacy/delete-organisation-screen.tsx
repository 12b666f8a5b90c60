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
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { useCanDeleteOrganisation, useDeleteOrganisation } from '@/hooks/privacy/use-delete-organisation';

import { EffectList } from './deletion-effects';
import { DownloadDataRow } from './download-data-row';

const REMOVED_ITEMS = [
  'Your account, photo and private notes',
  'All feedback, recognition, 1:1s, reviews, goals and surveys, including those of former members',
  'The organisation’s settings and audit log',
];

export function DeleteOrganisationScreen(): ReactElement {
  const { name } = useOrganisation();
  const canDelete = useCanDeleteOrganisation();
  const deletion = useDeleteOrganisation();
  const [isConfirming, setIsConfirming] = useState(false);
  if (isConfirming && !canDelete) setIsConfirming(false);

  return (
    <Screen
      title="Delete organisation"
      footer={
        <Button
          label="Delete organisation"
          variant="destructive"
          disabled={!canDelete}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      {!canDelete && (
        <Notice
          icon="groups"
          tone="info"
          title="You’re not the only member"
          message={getReasonMessage('organisation_has_members')}
          action={{ label: 'Go to Members', onPress: () => router.navigate('/members') }}
        />
      )}
      <Text tone="secondary">
        {`Deleting ${name} signs you out on every phone. You can use your e-mail address again afterwards, to join or create another organisation.`}
      </Text>
      <Card>
        <EffectList title="What’s removed" icon="remove-circle-outline" tone="error" items={REMOVED_ITEMS} />
      </Card>
      <ListGroup>
        <DownloadDataRow />
      </ListGroup>
      <ConfirmSheet
        visible={isConfirming}
        title="Delete this organisation?"
        message={`${name} and everything in it will be deleted. This can’t be undone.`}
        confirmLabel="Delete permanently"
        destructive
        loading={deletion.isPending}
        onConfirm={() => deletion.run()}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
