import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export function NotInPairScreen(): ReactElement {
  return (
    <Screen title="1:1s">
      <EmptyState
        icon="lock"
        tone="neutral"
        title="These notes are private"
        message="Only the two people in a 1:1 can read its notes."
      />
    </Screen>
  );
}
