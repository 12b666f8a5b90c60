import { useState } from 'react';

import { useSession } from '@/context/session-context';
import { useAreMembersLoaded, useIsDirectoryComplete } from '@/hooks/directory/use-directory';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { useIdentity } from '@/hooks/session/use-identity';
import { createRecognitionFeedQuery } from '@/lib/recognition/recognition-queries';

/**
 * On the first start on a device, reads the feed while the identity loads. The members that it names then arrive
 * with Home's tasks, so a directory that is still downloading costs Home no further round trip.
 */
export function FeedPrefetch(): null {
  const session = useSession();
  const [isFirstStart] = useState(useIdentity().identity === null);
  const isDirectoryComplete = useIsDirectoryComplete();
  const isEnabled = isFirstStart && !isDirectoryComplete;
  const { items } = useLiveQuery(isEnabled ? createRecognitionFeedQuery(session, null) : null);
  useAreMembersLoaded(items.flatMap(({ fromId, recipientIds }) => [fromId, ...recipientIds]));
  return null;
}
