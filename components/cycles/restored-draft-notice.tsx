import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';

export function RestoredDraftNotice({ onDiscard }: { onDiscard: () => void }): ReactElement {
  return (
    <Notice
      tone="info"
      icon="restore"
      message="We kept your changes from last time."
      action={{ label: 'Discard them', onPress: onDiscard }}
    />
  );
}
