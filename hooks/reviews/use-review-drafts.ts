import { useSyncExternalStore } from 'react';

import { useSession } from '@/context/session-context';
import { listReviewDraftIds } from '@/lib/reviews/review-draft';

import { useOpenReviews } from './use-open-reviews';

/** Returns the ids of the drafts whose assignment was moved, removed, locked or submitted elsewhere. */
export function useUnsendableDraftIds(): string[] {
  const { storage } = useSession();
  const { status, groups, isPartial } = useOpenReviews();
  // A snapshot is compared by identity, so the list passes through a string.
  const draftIds = useSyncExternalStore(storage.subscribe, () => listReviewDraftIds(storage).join());
  if (status !== 'ready' || isPartial || draftIds === '') return [];

  const editable = groups
    .flatMap(({ assignments }) => assignments)
    .filter((item) => item.status !== 'submitted');
  return draftIds.split(',').filter((id) => !editable.some((assignment) => assignment.id === id));
}
