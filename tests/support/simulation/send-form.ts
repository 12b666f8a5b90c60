import { enqueueFormDraft, findEnqueuedItemId } from '@/lib/drafts/enqueue-draft';
import { readFormDraft } from '@/lib/drafts/form-draft';
import type { OutboxOperation } from '@/lib/outbox/outbox-operation';

import { isConfirmed, type SimulationContext } from './simulation-context';

/** Sends a form as `useDraftForm` does. A user who finds a draft in the form sends it unchanged. */
export async function sendForm<Payload extends object>(
  context: SimulationContext,
  operation: OutboxOperation<Payload>,
  composePayload: () => Payload,
): Promise<void> {
  const { client, writes } = context;
  const { session } = client.app;
  const draftKey = { area: 'draft', name: operation.kind, schema: operation.payloadSchema } as const;
  const draft = readFormDraft(session.storage, draftKey)?.values;
  const payload = draft ?? composePayload();
  const write = writes.find(({ marker }) => Object.values(payload).includes(marker));
  if (!write) throw new Error(`No logged write has its marker in ${JSON.stringify(payload)}`);

  write.maximumCount = 1;
  if (!draft) await isConfirmed(context, session.storage.write(draftKey, payload));
  const itemId = findEnqueuedItemId(session.storage, draftKey.name) ?? session.createClientId();
  const submission = enqueueFormDraft(session, {
    draftKey,
    itemId,
    enqueue: () => session.outbox.enqueue(operation, payload, itemId),
  });

  if (await isConfirmed(context, submission)) write.minimumCount = 1;
  // The user is told that the send failed, so the item must not arrive unless they send it again.
  else if (client.isRunning) write.maximumCount = 0;
}
