import { useCurrentMember } from '@/context/identity-context';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { suggestColleagues } from '@/domain/directory/suggest-colleagues';
import { useStoredValue } from '@/hooks/storage/use-stored-value';
import { RECENT_RECIPIENTS_KEY } from '@/lib/directory/recent-recipients';

import { useAvailableMembers } from './use-directory';

/** Returns the member's possible recipients, ordered by relevance. */
export function useColleagues(): DirectoryMember[] {
  const member = useCurrentMember();
  const recentIds = useStoredValue(RECENT_RECIPIENTS_KEY) ?? [];
  const colleagues = useAvailableMembers().filter(({ id }) => id !== member.id);
  return suggestColleagues(colleagues, member, recentIds);
}
