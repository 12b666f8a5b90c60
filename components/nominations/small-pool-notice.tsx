import type { ReactElement } from 'react';

import type { ButtonAction } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { MIN_POOL_SIZE } from '@/domain/reviews/pooled-assignment';
import { formatNameList } from '@/domain/text/format-name-list';
import { useMembers } from '@/hooks/directory/use-directory';

/** Names the subjects whose anonymous peer reviews cannot be published. */
export function SmallPoolNotice({
  subjectIds,
  action,
}: {
  subjectIds: readonly string[];
  action?: ButtonAction;
}): ReactElement | null {
  const names = useMembers(subjectIds).map(({ name }) => name);
  if (names.length === 0) return null;

  return (
    <Notice
      tone="warning"
      icon="warning-amber"
      title={`Fewer than ${MIN_POOL_SIZE} peers`}
      message={`Peer reviews of ${formatNameList(names)} can’t be shown unless more peers are added.`}
      action={action}
    />
  );
}
