import { millisecondsInHour } from 'date-fns/constants';
import type { ExpoPushTicket } from 'expo-server-sdk';
import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { pushBatchSchema, type Delivery } from '@/domain/notifications/push-batch';
import { parseDocument } from '@/domain/validation/parse-document';

import { firestore } from '../platform/firebase';
import type { CreateEvent } from '../platform/triggers';
import { preparePushes, type PreparedPush } from './prepare-pushes';
import { splitPushBatch } from './push-batches';
import { getPushClient, handlePushError } from './push-client';
import { importPushLibraries } from './push-libraries';
import { groupByProject } from './push-projects';

const MAX_BATCH_AGE_MS = 6 * millisecondsInHour;

interface RequestError {
  statusCode?: number;
  code?: string;
  details?: unknown;
}

/** Rejects when a retry can help: a network error, a timeout, status 429 or a 5xx status. */
async function handleRequestError(
  error: RequestError,
  batchId: string,
  pushes: readonly PreparedPush[],
): Promise<void> {
  const { statusCode, code, details } = error;
  // Devices write their own tokens, and Expo refuses a request whose tokens belong to several projects.
  const groups = code === 'PUSH_TOO_MANY_EXPERIENCE_IDS' ? groupByProject(pushes, details) : [];
  if (groups.length > 1) return splitPushBatch(batchId, groups);

  if (statusCode === undefined || statusCode === 429 || statusCode >= 500) throw error;
  logger.error(`Expo refused a batch of ${pushes.length} pushes with status ${statusCode} (${code})`);
}

/** Resolves to no tickets when Expo refuses the whole request. */
async function requestTickets(batchId: string, pushes: readonly PreparedPush[]): Promise<ExpoPushTicket[]> {
  const pushClient = await getPushClient();
  try {
    return await pushClient.sendPushNotificationsAsync(pushes.map(({ message }) => message));
  } catch (error) {
    await handleRequestError(error as RequestError, batchId, pushes);
    return [];
  }
}

/** Returns the deliveries that Expo throttled. */
async function sendPushes(batchId: string, deliveries: readonly Delivery[]): Promise<Delivery[]> {
  const { Expo } = await importPushLibraries();
  // Devices write their own tokens, and one malformed token must not fail the request for the others.
  const pushes = (await preparePushes(deliveries)).filter(({ message }) => Expo.isExpoPushToken(message.to));
  if (pushes.length === 0) return [];

  const tickets = await requestTickets(batchId, pushes);
  const ticketWrites = firestore.batch();
  const throttledDeliveries: Delivery[] = [];
  for (const [index, { delivery, orgId, memberId, message }] of pushes.entries()) {
    const ticket = tickets[index];
    if (ticket?.status === 'ok') {
      ticketWrites.set(firestore.collection('pushTickets').doc(ticket.id), {
        orgId,
        memberId,
        pushToken: message.to,
        createdAt: FieldValue.serverTimestamp(),
      });
    } else if (ticket?.details?.error === 'MessageRateExceeded') {
      throttledDeliveries.push(delivery);
    } else if (ticket) {
      await handlePushError(ticket, message.to);
    }
  }
  await ticketWrites.commit();
  return throttledDeliveries;
}

// After a rejection, the platform delivers the event again with exponential backoff.
export async function deliverPushBatch({ params: { id: batchId } }: CreateEvent): Promise<void> {
  const snapshot = await firestore.collection('pushBatches').doc(batchId).get();
  if (!snapshot.exists) return;

  const { deliveries, createdAt } = parseDocument(snapshot, pushBatchSchema);
  if (Date.now() - createdAt > MAX_BATCH_AGE_MS) {
    logger.warn(`Push batch ${batchId} expired with ${deliveries.length} deliveries unsent`);
  } else {
    const throttledDeliveries = await sendPushes(batchId, deliveries);
    if (throttledDeliveries.length > 0) {
      await snapshot.ref.update({ deliveries: throttledDeliveries });
      throw new Error(`Expo throttled ${throttledDeliveries.length} deliveries of push batch ${batchId}`);
    }
  }
  await snapshot.ref.delete();
}
