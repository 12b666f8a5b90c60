import type { SeededRandom } from './seeded-random';
import type { SimulatedClient } from './simulated-client';
import type { SimulatedServer } from './simulated-server';
import type { SimulationFixture } from './simulation-fixture';
import type { LoggedWrite, WriteKind } from './write-log';

/** A confirmed action whose text other clients also add, with other owners. Nobody closes it. */
export interface ActionClaim {
  text: string;
  ownerId: string;
  clientName: string;
}

/** An agenda item that only one member edits, and only on one client. */
interface OwnItem {
  /** The write that created it. */
  write: LoggedWrite;
  /** The note on which it was last edited. */
  noteId: string;
}

/** What all the clients of a run share. */
export interface RunContext {
  fixture: SimulationFixture;
  server: SimulatedServer;
  writes: LoggedWrite[];
  claims: ActionClaim[];
  violations: string[];
  /** Called only once the fault has taken effect. */
  countFault(name: string): void;
  countRefusal(reasonCode: string): void;
}

/** What one client's operations and faults act on. */
export interface SimulationContext extends RunContext {
  client: SimulatedClient;
  random: SeededRandom;
  ownItemsByText: Map<string, OwnItem>;
}

/** One user action. Resolves to false when the screen does not offer it, as on a note that has not loaded. */
export type Operation = (context: SimulationContext) => Promise<boolean>;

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
