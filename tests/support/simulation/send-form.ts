import * as z from 'zod/mini';

import { enqueueFormDraft, findEnqueuedItemId } from '@/lib/drafts/enqueue-draft';
import { readFormDraft } from '@/lib/drafts/form-draft';
import type { OutboxOperation } from '@/lib/outbox/outbox-operation';

import { isConfirmed, type SimulationContext } from './simulation-context';
import type { LoggedWrite } from './write-log';

interface FormValues<Payload> {
  /** Identifies the logged write. */
  marker: string;
  payload: Payload;
}

/**
 * Sends the form `name` as `useDraftForm` does, and returns its write. A user who finds a draft in the form
 * sends it unchanged. `completePayload` adds what depends on the item's id.
 */
export async function sendForm<Payload extends object>(
  context: SimulationContext,
  name: string,
  operation: OutboxOperation<Payload>,
  composeValues: () => FormValues<Payload>,
  completePayload = (payload: Payload, _itemId: string) => payload,
): Promise<LoggedWrite> {
  const { client, writes } = context;
  const { session } = client.app;
  const schema = z.object({ marker: z.string(), payload: operation.payloadSchema });
  const draftKey = { area: 'draft', name, schema } as const;
  const draft = readFormDraft(session.storage, draftKey)?.values;
  const values = draft ?? composeValues();
  const write = writes.find(({ marker }) => marker === values.marker);
  if (!write) throw new Error(`No logged write has the marker ${values.marker}`);

  write.maximumCount = 1;
  if (!draft) await isConfirmed(context, session.storage.write(draftKey, values));
  const itemId = findEnqueuedItemId(session.storage, name) ?? session.createClientId();
  write.itemId = itemId;
  const submission = enqueueFormDraft(session, {
    draftKey,
    itemId,
    enqueue: () => session.outbox.enqueue(operation, completePayload(values.payload, itemId), itemId),
  });

  if (await isConfirmed(context, submission)) write.minimumCount = 1;
  // The user is told that the send failed, so the item must not arrive unless they send it again.
  else if (client.isRunning) write.maximumCount = 0;
  return write;
}
