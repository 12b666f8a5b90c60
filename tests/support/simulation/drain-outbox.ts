import type { OutboxItem } from '@/lib/outbox/outbox-operation';

import { waitUntil } from '../wait-until';
import { SYNC_TIMEOUT_MS, UNDELIVERABLE_TEXT } from './simulated-client';
import type { SimulationContext } from './simulation-context';

const EXPECTED_REFUSALS = [
  'send_limit_reached',
  'goal_edit_conflict',
  'survey_already_answered',
  'survey_closed',
];

function isUndeliverable({ payload }: OutboxItem): boolean {
  return JSON.stringify(payload).includes(UNDELIVERABLE_TEXT);
}

/** Discards an item that the Unsent screen lists. From then on its text must not be on the server. */
async function discardUnsentItem(
  context: SimulationContext,
  { id, kind, refusal }: OutboxItem,
): Promise<void> {
  const { client, writes, violations } = context;
  const { outbox } = client.app.session;
  if (refusal === null) {
    await waitUntil(() => outbox.store.getState().attemptStatusById[id] === 'stalled', SYNC_TIMEOUT_MS);
    context.countFault('permanentFunctionFailure');
  } else {
    context.countRefusal(refusal);
    if (!EXPECTED_REFUSALS.includes(refusal))
      violations.push(`Refused: ${kind} of ${client.name}: ${refusal}`);
  }

  await outbox.discard(id);
  // A close erases the receipts, so the server refuses even the resend of an answer that it has counted.
  const maximumCount = refusal === 'survey_closed' ? 1 : 0;
  for (const write of writes)
    if (write.itemId === id) Object.assign(write, { minimumCount: 0, maximumCount });
}

/** Waits until only refused and undeliverable items are left, which must block no other, and discards them. */
export async function drainOutbox(context: SimulationContext): Promise<void> {
  const { app, openNotes } = context.client;
  const listItems = () => app.session.outbox.store.getState().items;
  // The autosave of an open note, which repeats a save that failed.
  await Promise.all(openNotes.flatMap(({ agenda, privateNote }) => [agenda.save(), privateNote.save()]));
  await waitUntil(() => {
    // Skips the backoff, as returning to the foreground does.
    app.session.outbox.resume();
    expect(listItems().filter((item) => item.refusal === null && !isUndeliverable(item))).toEqual([]);
  }, SYNC_TIMEOUT_MS);
  for (const item of listItems()) await discardUnsentItem(context, item);
}
