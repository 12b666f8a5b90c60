import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { MIN_POOL_SIZE } from '@/domain/reviews/pooled-assignment';

/** Says why a reader may see fewer pools than the subject does. */
export function PoolMemberNotice({ subjectName }: { subjectName: string }): ReactElement {
  return (
    <Notice
      icon="visibility-off"
      message={`You were asked to review ${subjectName} anonymously. To protect the other reviewers, you see those reviews only where more than ${MIN_POOL_SIZE} people submitted.`}
    />
  );
}
