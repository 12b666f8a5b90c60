import { doc } from 'firebase/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import { commitWrite } from '@/lib/firestore/direct-writes';

import type { MemberContext } from './member-context';

/**
 * Rejects when the rules deny everything, because the member is inactive or has no credentials. A denial is
 * then unrelated to the write. `getDocFromServer` would answer from the session's listener, which may lag.
 */
export function requireActiveMember({ firestore, memberId }: MemberContext): Promise<void> {
  return commitWrite(firestore, async (transaction) => {
    const snapshot = await transaction.get(doc(firestore, 'members', memberId));
    if (snapshot.get('status') !== 'active') {
      throw new RefusalError('member_inactive', `Member ${memberId} is not active`);
    }
  });
}
