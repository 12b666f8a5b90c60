import { doc, getDocFromServer, increment, serverTimestamp, type DocumentData } from 'firebase/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import type { FeedbackInput } from '@/domain/feedback/feedback';
import { MAX_SENT_ITEM_COUNT, SEND_WINDOW_MS } from '@/domain/feedback/send-quota';
import { isAvailableMember } from '@/domain/members/member';
import { timestampSchema } from '@/domain/validation/field-schemas';
import { UnexplainedDenialError } from '@/lib/errors/unexplained-denial-error';
import { catchPermissionDenied, commitWrite } from '@/lib/firestore/direct-writes';
import type { MemberContext } from '@/lib/session/member-context';
import { requireActiveMember } from '@/lib/session/require-active-member';
import type { StorageKey } from '@/lib/storage/member-storage';

type QuotaWrite = 'start_window' | 'increment';

/** An estimate of the server's `windowStartedAt`, which avoids a denied commit when it is correct. */
const WINDOW_START_KEY: StorageKey<number> = {
  area: 'setting',
  name: 'send-window-start',
  schema: timestampSchema,
};

/** Resolves to false when the rules deny the commit. */
function commitFeedback(
  { firestore, orgId, memberId }: MemberContext,
  id: string,
  input: FeedbackInput,
  quotaWrite: QuotaWrite,
): Promise<boolean> {
  const quotaFields =
    quotaWrite === 'start_window'
      ? { itemCount: 1, windowStartedAt: serverTimestamp() }
      : { itemCount: increment(1) };
  const commit = commitWrite(firestore, (transaction) => {
    transaction
      .set(doc(firestore, 'feedback', id), {
        ...input,
        orgId,
        fromId: memberId,
        createdAt: serverTimestamp(),
      })
      .set(
        doc(firestore, 'sendQuotas', memberId),
        { ...quotaFields, orgId, lastFeedbackId: id },
        { merge: true },
      );
    return true;
  });
  return catchPermissionDenied(commit, () => false);
}

/** Reads in a transaction, because `getDocFromServer` would answer from a listener, which may lag. */
function readCurrentData({ firestore }: MemberContext, path: string): Promise<DocumentData | undefined> {
  const read = commitWrite(firestore, async (transaction) =>
    (await transaction.get(doc(firestore, path))).data(),
  );
  return catchPermissionDenied(read, () => undefined);
}

/** The rules give no reason for a denial. When none is found, the cause was transient and the outbox retries. */
async function findDenialCause(context: MemberContext, toId: string): Promise<Error> {
  const [recipient, quota] = await Promise.all([
    readCurrentData(context, `members/${toId}`),
    readCurrentData(context, `sendQuotas/${context.memberId}`),
  ]);
  await requireActiveMember(context);
  if (!isAvailableMember({ status: recipient?.status })) {
    return new RefusalError('recipient_unavailable', `Recipient ${toId} is neither invited nor active`);
  }
  if (quota?.itemCount >= MAX_SENT_ITEM_COUNT) {
    return new RefusalError('send_limit_reached', `itemCount has reached ${MAX_SENT_ITEM_COUNT}`);
  }
  return new UnexplainedDenialError(`The rules denied feedback to ${toId} for no known cause`);
}

/** Writes the feedback together with the sender's quota. A repeat with the same `id` changes nothing. */
export async function createFeedback(
  context: MemberContext,
  id: string,
  input: FeedbackInput,
): Promise<void> {
  const { firestore, storage, crashReporter } = context;
  const isWindowOpen = Date.now() < (storage.read(WINDOW_START_KEY) ?? 0) + SEND_WINDOW_MS;
  const quotaWrites: QuotaWrite[] = isWindowOpen
    ? ['increment', 'start_window']
    : ['start_window', 'increment'];

  for (const quotaWrite of quotaWrites) {
    if (!(await commitFeedback(context, id, input, quotaWrite))) continue;
    if (quotaWrite === 'start_window' || !isWindowOpen) {
      storage.write(WINDOW_START_KEY, Date.now()).catch(crashReporter.reportError);
    }
    return;
  }

  // The rules deny a resend like a refusal; only delivered feedback can be read back.
  const snapshot = await catchPermissionDenied(getDocFromServer(doc(firestore, 'feedback', id)), () => null);
  if (!snapshot?.exists()) throw await findDenialCause(context, input.toId);
}
