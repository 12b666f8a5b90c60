import type { DirectoryMember } from '@/domain/directory/directory-member';
import type { Recognition } from '@/domain/recognition/recognition';

const MAX_SUGGESTION_COUNT = 10;
/** Reserves the remaining suggestions for teammates. */
const MAX_RECOGNITION_SUGGESTION_COUNT = 5;

export interface PeerSuggestion {
  member: DirectoryMember;
  reason: string;
}

/** Suggests those of `candidates` whom public recognition links to the subject, and then their teammates. */
export function suggestPeers(
  subject: Pick<DirectoryMember, 'id' | 'managerId'>,
  candidates: readonly DirectoryMember[],
  recognition: readonly Pick<Recognition, 'fromId' | 'recipientIds' | 'createdAt'>[],
): PeerSuggestion[] {
  const reasonsById = new Map<string, string>();
  const addReason = (id: string, reason: string): unknown =>
    reasonsById.set(id, reasonsById.get(id) ?? reason);

  for (const { fromId, recipientIds } of [...recognition].sort(
    (first, second) => second.createdAt - first.createdAt,
  )) {
    if (fromId === subject.id) recipientIds.forEach((id) => addReason(id, 'You recognised them'));
    else addReason(fromId, 'Recognised you');
  }
  const candidatesById = new Map(candidates.map((member) => [member.id, member]));
  const recognised = [...reasonsById]
    .flatMap(([id, reason]) => {
      const member = candidatesById.get(id);
      return member ? { member, reason } : [];
    })
    .slice(0, MAX_RECOGNITION_SUGGESTION_COUNT);
  const teammates = candidates
    .filter(({ managerId }) => managerId !== null && managerId === subject.managerId)
    .filter((member) => !recognised.some((suggestion) => suggestion.member === member))
    .map((member) => ({ member, reason: 'On your team' }));
  return [...recognised, ...teammates].slice(0, MAX_SUGGESTION_COUNT);
}
