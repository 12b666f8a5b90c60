import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';

import type { AssignmentKind } from './assignment';

export function getReviewTitle(kind: AssignmentKind, subject: Pick<DirectoryMember, 'name'>): string {
  return kind === 'self' ? 'Your self-review' : subject.name;
}

/** Tells a reviewer who will read their answers. It mirrors the `reviewAnswers` rule. */
export function describeReviewReaders(
  kind: AssignmentKind,
  subject: Pick<DirectoryMember, 'name' | 'managerId'>,
): string {
  if (kind === 'self') {
    return `Once you submit, ${subject.managerId ? 'your manager and admins' : 'admins'} can read this.`;
  }
  const name = getFirstName(subject);
  const readers = kind === 'peer' && subject.managerId ? `${name}’s manager and admins` : 'admins';
  return `Once you submit, ${readers} can read this. ${name} sees it, with your name, when the cycle closes.`;
}
