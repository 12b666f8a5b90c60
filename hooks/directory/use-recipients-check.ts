import * as z from 'zod/mini';

import { useSession } from '@/context/session-context';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { isAvailableMember } from '@/domain/members/member';

/** Returns a schema check that refuses a recipient in `field` whom the directory shows as a leaver. */
export function useRecipientsCheck<Field extends string>(
  field: Field,
): z.core.$ZodCheck<Record<Field, string | string[]>> {
  const { directory } = useSession();

  function canReceive(memberId: string): boolean {
    const member = directory.store.getState().membersById.get(memberId);
    return member === undefined || isAvailableMember(member);
  }

  return z.refine((values) => [values[field]].flat().every(canReceive), {
    path: [field],
    error: getReasonMessage('recipient_unavailable'),
  });
}
