import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { useOwnDeletionRequest } from '@/hooks/privacy/use-deletion-requests';

function openRequest(): void {
  router.navigate('/request-deletion');
}

export function RequestDeletionRow(): ReactElement {
  const { document: request } = useOwnDeletionRequest();
  if (!request) {
    return (
      <ListRow
        icon="delete-outline"
        title="Request data deletion"
        destructive
        chevron
        onPress={openRequest}
      />
    );
  }
  return (
    <ListRow
      icon="hourglass-top"
      iconTone="warning"
      title="Deletion request pending"
      subtitle="Waiting for an admin"
      onPress={openRequest}
    />
  );
}
