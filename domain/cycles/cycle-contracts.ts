import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { calendarDateSchema, idSchema } from '@/domain/validation/field-schemas';

import { MAX_LATE_PARTICIPANT_COUNT, MAX_PEER_COUNT } from './cycle';
import { cycleInputSchema } from './cycle-input';

export const BULK_TIMEOUT_SECONDS = 300;

export const cycleAddressSchema = z.object({ cycleId: idSchema });
const peerIdsSchema = z.array(idSchema).check(z.minLength(1), z.maxLength(MAX_PEER_COUNT));

const amendmentSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('change_due_date'),
    dueDate: calendarDateSchema,
    earlyDueDate: z.nullish(calendarDateSchema),
  }),
  z.object({
    type: z.literal('add_participants'),
    memberIds: z.array(idSchema).check(z.minLength(1), z.maxLength(MAX_LATE_PARTICIPANT_COUNT)),
  }),
  z.object({ type: z.literal('remove_participant'), memberId: idSchema }),
  z.object({ type: z.literal('add_peers'), subjectIds: peerIdsSchema, reviewerIds: peerIdsSchema }),
  z.object({ type: z.literal('remove_peer'), subjectId: idSchema, reviewerId: idSchema }),
]);

const cycleEditSchema = z.extend(cycleAddressSchema, {
  values: cycleInputSchema,
  /** The base of an edit to a saved draft. The server merges the difference into the current draft. */
  baseValues: z.nullish(cycleInputSchema),
  overwritesConflicts: z.nullish(z.boolean()),
});

export type CycleEdit = z.infer<typeof cycleEditSchema>;
export type Amendment = z.infer<typeof amendmentSchema>;

export const saveCycleContract = defineContract({
  name: 'saveCycle',
  input: cycleEditSchema,
  output: z.null(),
  retriesOnce: true,
});

export const deleteCycleContract = defineContract({
  name: 'deleteCycle',
  input: cycleAddressSchema,
  output: z.null(),
  retriesOnce: true,
});

export const launchCycleContract = defineContract({
  name: 'launchCycle',
  service: 'longRunning',
  input: cycleAddressSchema,
  /** An unfinished launch continues as a job. */
  output: z.object({ isFinished: z.boolean() }),
  timeoutSeconds: BULK_TIMEOUT_SECONDS,
  retriesOnce: true,
});

export const scheduleLaunchContract = defineContract({
  name: 'scheduleLaunch',
  input: z.extend(cycleAddressSchema, { isScheduled: z.boolean() }),
  output: z.null(),
  retriesOnce: true,
});

export const amendCycleContract = defineContract({
  name: 'amendCycle',
  input: z.extend(cycleAddressSchema, { amendment: amendmentSchema }),
  output: z.object({ addedCount: z.number() }),
});
