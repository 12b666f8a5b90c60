import type { ActionClaim } from './action-claims';
import type { SeededRandom } from './seeded-random';
import type { SimulatedClient } from './simulated-client';
import type { SimulationFixture } from './simulation-fixture';
import type { LoggedWrite, WriteKind } from './write-log';

/** What one client's operations and faults act on. `writes` and `claims` are shared by all clients. */
export interface SimulationContext {
  client: SimulatedClient;
  fixture: SimulationFixture;
  random: SeededRandom;
  writes: LoggedWrite[];
  claims: ActionClaim[];
  /** The last text of each agenda item that only one member edits, and only on this client. */
  ownItemTexts: Set<string>;
}

/** Logs a write that may occur once, and need not occur until the app confirms it. */
export function logWrite(
  { client, fixture, writes }: SimulationContext,
  kind: WriteKind,
  overrides: Partial<LoggedWrite> = {},
): LoggedWrite {
  const write = {
    marker: `<${writes.length}>`,
    kind,
    clientName: client.name,
    authorId: client.member.id,
    readerIds: fixture.members.map(({ id }) => id),
    minimumCount: 0,
    maximumCount: 1,
    ...overrides,
  };
  writes.push(write);
  return write;
}

export function isStorageFailure(error: unknown): boolean {
  return error instanceof Error && error.message.includes('disk is full');
}

/** Resolves to whether the screen would confirm `save`. A killed app confirms nothing. */
export async function isConfirmed({ client }: SimulationContext, save: Promise<unknown>): Promise<boolean> {
  try {
    await save;
    return client.isRunning;
  } catch (error) {
    if (!isStorageFailure(error)) throw error;
    return false;
  }
}
