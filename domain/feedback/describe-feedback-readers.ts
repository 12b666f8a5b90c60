import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';

import type { Visibility } from './feedback';

type Person = Pick<DirectoryMember, 'id' | 'name'>;

interface FeedbackReaders {
  viewerId: string;
  sender?: Person;
  recipient?: Person;
  /** The recipient's current manager. */
  manager?: Person;
  visibility: Visibility;
}

export function describeFeedbackReaders({
  viewerId,
  sender,
  recipient,
  manager,
  visibility,
}: FeedbackReaders): string {
  const getName = (person?: Person): string => {
    if (!person) return 'the recipient';
    return person.id === viewerId ? 'you' : getFirstName(person);
  };
  const [firstName, secondName] = (
    recipient?.id === viewerId ? [recipient, sender] : [sender, recipient]
  ).map(getName);
  if (visibility === 'recipient') return `Only ${firstName} and ${secondName} can read this.`;

  const possessive = recipient?.id === viewerId ? 'your' : 'their';
  const currentManager = manager ? ` (now ${getName(manager)})` : '';
  return `Only ${firstName}, ${secondName} and ${possessive} manager${currentManager} can read this.`;
}
