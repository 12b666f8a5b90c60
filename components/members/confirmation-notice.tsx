import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';

/** Shown before the acting admin makes themselves the manager of `subject`, a first name or "each report". */
export function ConfirmationNotice({ subject }: { subject: string }): ReactElement {
  return (
    <Notice
      tone="info"
      icon="verified-user"
      message={`You’ve chosen yourself, so ${subject} or another admin needs to confirm first.`}
    />
  );
}
