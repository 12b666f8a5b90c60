import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';

import type { AssignmentKind } from './assignment';

export function getReviewTitle(kind: AssignmentKind, subject: Pick<DirectoryMember, 'name'>): string {
  return kind === 'self' ? 'Your self-review' : subject.name;
}

/** Tells a reviewer who will read their answers. It mirrors the `reviewAnswers` rule. */
export function describeReviewReaders(kind: AssignmentKind, subject: Pick<DirectoryMember, 'name'>): string {
  if (kind === 'self') return 'Once you submit, your manager and admins can read this.';

  const name = getFirstName(subject);
  return `Once you submit, admins and whoever manages ${name} can read this. ${name} sees it, with your name, when the cycle closes.`;
}
