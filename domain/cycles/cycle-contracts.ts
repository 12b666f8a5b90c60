import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { calendarDateSchema, idSchema } from '@/domain/validation/field-schemas';

import { cycleInputSchema, MAX_LATE_PARTICIPANT_COUNT, MAX_PEER_COUNT } from './cycle';

const BULK_TIMEOUT_SECONDS = 300;

const cycleAddressSchema = z.object({ cycleId: idSchema });
const peerIdsSchema = z.array(idSchema).check(z.minLength(1), z.maxLength(MAX_PEER_COUNT));

const amendmentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('change_due_date'), dueDate: calendarDateSchema }),
  z.object({
    type: z.literal('add_participants'),
    memberIds: z.array(idSchema).check(z.minLength(1), z.maxLength(MAX_LATE_PARTICIPANT_COUNT)),
  }),
  z.object({ type: z.literal('remove_participant'), memberId: idSchema }),
  z.object({ type: z.literal('add_peers'), subjectIds: peerIdsSchema, reviewerIds: peerIdsSchema }),
  z.object({ type: z.literal('remove_peer'), subjectId: idSchema, reviewerId: idSchema }),
]);

export type Amendment = z.infer<typeof amendmentSchema>;

export const saveCycleContract = defineContract({
  name: 'saveCycle',
  input: cycleInputSchema,
  output: z.null(),
});

export const deleteCycleContract = defineContract({
  name: 'deleteCycle',
  input: cycleAddressSchema,
  output: z.null(),
});

export const launchCycleContract = defineContract({
  name: 'launchCycle',
  service: 'longRunning',
  input: cycleAddressSchema,
  output: z.null(),
  timeoutSeconds: BULK_TIMEOUT_SECONDS,
});

export const amendCycleContract = defineContract({
  name: 'amendCycle',
  input: z.extend(cycleAddressSchema, { amendment: amendmentSchema }),
  output: z.object({ addedCount: z.number() }),
});
