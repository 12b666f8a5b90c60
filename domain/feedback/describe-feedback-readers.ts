import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import { isAvailableMember } from '@/domain/members/member';

import type { Visibility } from './feedback';

type Person = Pick<DirectoryMember, 'id' | 'name' | 'status'>;

interface FeedbackReaders {
  viewerId: string;
  sender?: Person;
  /** Undefined until one is chosen. */
  recipient?: Person;
  /** The recipient's current manager. */
  manager?: Person;
  visibility: Visibility;
}

function hasLeft(person: Person | undefined): boolean {
  return person !== undefined && !isAvailableMember(person);
}

/** Lists the feedback's current readers, and the reason for any omitted one. */
export function describeFeedbackReaders({
  viewerId,
  sender,
  recipient,
  manager,
  visibility,
}: FeedbackReaders): string {
  const getName = (person: Person): string => (person.id === viewerId ? 'you' : getFirstName(person));
  const isViewerRecipient = recipient?.id === viewerId;
  const senderNames = hasLeft(sender) ? [] : [sender ? getName(sender) : 'the sender'];
  const recipientNames = hasLeft(recipient) ? [] : [recipient ? getName(recipient) : 'the recipient'];
  const names = isViewerRecipient ? [...recipientNames, ...senderNames] : [...senderNames, ...recipientNames];
  const notes = [
    ...(hasLeft(sender) ? ['The sender is no longer active.'] : []),
    ...(hasLeft(recipient) ? ['The recipient is no longer active.'] : []),
  ];

  if (visibility === 'recipient_manager') {
    const possessive = isViewerRecipient ? 'your' : hasLeft(recipient) ? 'the recipient’s' : 'their';
    if (!recipient) {
      names.push('their manager');
    } else if (manager && !hasLeft(manager)) {
      names.push(`${possessive} manager (now ${getName(manager)})`);
    } else if (!hasLeft(recipient)) {
      const subject = isViewerRecipient ? 'You have' : `${getFirstName(recipient)} has`;
      notes.push(`${subject} no manager now; a future one could read it too.`);
    }
  }
  const nameList = [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
  return [`Only ${nameList} can read this.`, ...notes].join(' ');
}
