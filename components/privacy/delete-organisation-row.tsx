import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';

export function DeleteOrganisationRow(): ReactElement {
  return (
    <ListRow
      icon="domain-disabled"
      title="Delete organisation"
      destructive
      chevron
      onPress={() => router.navigate('/delete-organisation')}
    />
  );
}
