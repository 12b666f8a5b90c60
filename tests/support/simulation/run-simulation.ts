import { getFirebaseErrorCode } from '@/lib/errors/firebase-error-code';

import { listTeamNotes } from '../note-fixture';
import { findLostActions, type ActionClaim } from './action-claims';
import { FAULTS, type FaultContext } from './faults';
import {
  listReviewDraftRecords,
  listServerRecords,
  redeliverApplauseEvents,
  runForEachAccount,
  waitUntilConverged,
  waitUntilDrained,
} from './final-state';
import { performOperation } from './operations';
import { createSeededRandom } from './seeded-random';
import { SimulatedClient } from './simulated-client';
import { isStorageFailure } from './simulation-context';
import { createSimulationFixture, type SimulationFixture } from './simulation-fixture';
import {
  findDeliveryViolations,
  findItemStateViolations,
  findStorageLeaks,
  type LoggedWrite,
} from './write-log';

/** A run continues until it has at least this many effective faults per operation. */
const MIN_FAULT_RATIO = 0.2;
const FAULT_PERCENTAGE = 35;

export interface SimulationOptions {
  seed: string;
  operationCount: number;
}

export interface SimulationResult {
  operationCounts: Record<string, number>;
  faultCounts: Record<string, number>;
  /** The writes that the app confirmed and that no user removed later. */
  requiredWriteCount: number;
  violations: string[];
}

export function sumCounts(counts: Record<string, number>): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

function incrementCount(counts: Record<string, number>, name: string): void {
  counts[name] = (counts[name] ?? 0) + 1;
}

// The pair shares two devices, because the server accepts either member's token for their notes.
function createClients(fixture: SimulationFixture): SimulatedClient[] {
  const { manager, report, colleague, admin } = fixture.team;
  return [
    new SimulatedClient('client 1', [manager, report], fixture),
    new SimulatedClient('client 2', [report, manager], fixture),
    new SimulatedClient('client 3', [manager, colleague], fixture),
    new SimulatedClient('client 4', [report, admin], fixture),
  ];
}

function findUnexpectedErrors({ name, reportedErrors }: SimulatedClient): string[] {
  return reportedErrors
    .filter((error) => !isStorageFailure(error) && !getFirebaseErrorCode(error))
    .map((error) => `Unexpected error on ${name}: ${error}`);
}

/** Runs random operations and faults on four clients at once, then lets them sync and checks the result. */
export async function runSimulation({ seed, operationCount }: SimulationOptions): Promise<SimulationResult> {
  const fixture = await createSimulationFixture(operationCount);
  const clients = createClients(fixture);
  const operationCounts: Record<string, number> = {};
  const faultCounts: Record<string, number> = {};
  const writes: LoggedWrite[] = [];
  const claims: ActionClaim[] = [];
  const violations: string[] = [];

  async function runClient(client: SimulatedClient): Promise<void> {
    const random = createSeededRandom(`${seed}/${client.name}`);
    const context: FaultContext = {
      client,
      fixture,
      random,
      writes,
      claims,
      violations,
      ownItemTexts: new Set(),
      runOperation: async () => incrementCount(operationCounts, await performOperation(context)),
      countFault: (name) => incrementCount(faultCounts, name),
    };
    await client.start();
    while (
      sumCounts(operationCounts) < operationCount ||
      sumCounts(faultCounts) < operationCount * MIN_FAULT_RATIO
    ) {
      if (random.drawInteger(100) < FAULT_PERCENTAGE) {
        await random.drawItem(FAULTS)(context);
        violations.push(...findStorageLeaks(writes, client.app.device.storageEntries));
      }
      await context.runOperation();
    }
    await runForEachAccount(client, () => waitUntilDrained(client));
  }

  await Promise.all(clients.map(runClient));
  await Promise.all(clients.map((client) => runForEachAccount(client, () => waitUntilConverged(client))));

  await redeliverApplauseEvents(fixture);
  const records = await listServerRecords(fixture);
  for (const client of clients) {
    records.push(...(await listReviewDraftRecords(client, fixture)));
    violations.push(
      ...findStorageLeaks(writes, client.app.device.storageEntries),
      ...findUnexpectedErrors(client),
    );
  }
  violations.push(
    ...findDeliveryViolations(writes, records),
    ...findItemStateViolations(writes, records),
    ...findLostActions(claims, await listTeamNotes(fixture.team)),
  );

  return {
    operationCounts,
    faultCounts,
    requiredWriteCount: writes.filter(({ minimumCount }) => minimumCount > 0).length,
    violations: [...new Set(violations)],
  };
}
