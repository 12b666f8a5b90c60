import { formatCount } from '@/domain/text/format-count';

interface LocalWork {
  unsentCount: number;
  draftCount: number;
}

/** Returns "2 unsent items and 1 draft", or null when signing out would lose nothing. */
export function describeLocalWork({ unsentCount, draftCount }: LocalWork): string | null {
  const parts = [
    unsentCount > 0 && formatCount(unsentCount, 'unsent item'),
    draftCount > 0 && formatCount(draftCount, 'draft'),
  ];
  return parts.filter(Boolean).join(' and ') || null;
}
