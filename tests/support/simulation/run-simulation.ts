import { carryOverAgendaContract } from '@/domain/one-on-ones/contracts';
import { getFirebaseErrorCode } from '@/lib/errors/firebase-error-code';

import { callFunction } from '../call-function';
import { getTeamPairId } from '../note-fixture';
import { drainOutbox } from './drain-outbox';
import { FAULTS, type FaultContext } from './faults';
import {
  findDivergedEditors,
  listReviewDraftRecords,
  listServerRecords,
  redeliverApplauseEvents,
  runForEachAccount,
} from './final-state';
import { performOperation } from './operations';
import { retryServerWrite } from './retry-server-write';
import { createSeededRandom } from './seeded-random';
import { findCarryOverViolations, findGoalViolations } from './server-invariants';
import { SimulatedClient } from './simulated-client';
import { SimulatedServer } from './simulated-server';
import { isStorageFailure, type RunContext } from './simulation-context';
import { createSimulationFixture, type SimulationFixture } from './simulation-fixture';
import { findStorageLeaks, findWriteViolations } from './write-log';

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
  refusalCounts: Record<string, number>;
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

/** A denied listener stays stopped, and the members may read all that their screens show. */
function findDeniedListeners(client: SimulatedClient): string[] {
  return client
    .listListenerStates()
    .filter(({ status }) => status === 'denied')
    .map(({ name }) => `Denied: listener ${name} of ${client.name}`);
}

/** Closes the last survey round and carries over once more, then compares the result with what the users did. */
async function findFinalViolations(run: RunContext, clients: SimulatedClient[]): Promise<string[]> {
  const { fixture, server, writes, claims } = run;
  const { team } = fixture;
  const violations = await server.passDays();
  await retryServerWrite(() =>
    callFunction(team.manager, carryOverAgendaContract, { pairId: getTeamPairId(team) }),
  );
  await redeliverApplauseEvents(fixture);
  await Promise.all(
    clients.map((client) =>
      runForEachAccount(
        client,
        async () => void violations.push(...(await findDivergedEditors(client, run))),
      ),
    ),
  );

  const records = await listServerRecords(fixture);
  for (const client of clients) {
    records.push(...(await listReviewDraftRecords(client, fixture)));
    violations.push(
      ...findStorageLeaks(writes, client.app.device.storageEntries),
      ...findUnexpectedErrors(client),
    );
  }
  return [
    ...violations,
    ...findWriteViolations(writes, records),
    ...(await findCarryOverViolations(team, claims)),
    ...(await findGoalViolations(team)),
  ];
}

/** Runs random operations and faults on four clients at once, then lets them sync and checks the result. */
export async function runSimulation({ seed, operationCount }: SimulationOptions): Promise<SimulationResult> {
  const operationCounts: Record<string, number> = {};
  const faultCounts: Record<string, number> = {};
  const refusalCounts: Record<string, number> = {};
  const countFault = (name: string) => incrementCount(faultCounts, name);
  const fixture = await createSimulationFixture();
  const run: RunContext = {
    fixture,
    server: new SimulatedServer(fixture.team, createSeededRandom(`${seed}/server`), () =>
      countFault('jobKill'),
    ),
    writes: [],
    claims: [],
    violations: [],
    countFault,
    countRefusal: (reasonCode) => incrementCount(refusalCounts, reasonCode),
  };
  const clients = createClients(fixture);
  // Shared by the clients, so that even a short run injects every kind of fault.
  const pickFault = createSeededRandom(`${seed}/faults`).createSampler(FAULTS);

  async function runClient(client: SimulatedClient): Promise<void> {
    const random = createSeededRandom(`${seed}/${client.name}`);
    const context: FaultContext = {
      ...run,
      client,
      random,
      ownItemsByText: new Map(),
      runOperation: async (operation) =>
        incrementCount(operationCounts, await performOperation(context, operation)),
    };
    await client.start();
    while (
      sumCounts(operationCounts) < operationCount ||
      sumCounts(faultCounts) < operationCount * MIN_FAULT_RATIO
    ) {
      if (random.pickInteger(100) < FAULT_PERCENTAGE) {
        run.violations.push(...findDeniedListeners(client));
        await pickFault()(context);
        run.violations.push(...findStorageLeaks(run.writes, client.app.device.storageEntries));
      }
      await context.runOperation();
    }
    await runForEachAccount(client, () => drainOutbox(context));
  }

  await run.server.start();
  await Promise.all(clients.map(runClient));
  const violations = [...run.violations, ...(await findFinalViolations(run, clients))];

  return {
    operationCounts,
    faultCounts,
    refusalCounts,
    requiredWriteCount: run.writes.filter(({ minimumCount }) => minimumCount > 0).length,
    violations: [...new Set(violations)],
  };
}
