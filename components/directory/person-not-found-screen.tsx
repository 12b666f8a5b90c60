import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export function PersonNotFoundScreen({ name }: { name: string | undefined }): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="person-off"
        tone="neutral"
        title={name ?? 'We couldn’t find that person'}
        message="They’re not part of your organisation now."
      />
    </Screen>
  );
}
