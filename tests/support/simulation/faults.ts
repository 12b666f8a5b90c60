import { waitUntilDrained } from './final-state';
import type { SimulationContext } from './simulation-context';
import { isMemberKey } from './write-log';

const WRITE_REQUEST_NAMES = ['commit', 'createRecognition', 'saveNote'];

export interface FaultContext extends SimulationContext {
  /** Performs and counts one random user action. */
  runOperation(): Promise<void>;
  /** Counts a fault. Called only once the fault has taken effect. */
  countFault(name: string): void;
  violations: string[];
}

function getOtherAccount({ client }: FaultContext) {
  const [first, second] = client.accounts;
  return client.member.id === first.id ? second : first;
}

async function cutConnection({ client, random, runOperation, countFault }: FaultContext): Promise<void> {
  client.app.device.goOffline();
  countFault('connectionCut');
  await runOperation();
  if (random.drawInteger(3) === 0) {
    await client.restart();
    countFault('offlineRestart');
  }
  await runOperation();
  client.app.device.goOnline();
}

async function dropResponse({ client, runOperation, countFault }: FaultContext): Promise<void> {
  void client.app.device
    .dropNextResponse(({ operation }) => WRITE_REQUEST_NAMES.includes(operation))
    .then(() => countFault('droppedResponse'));
  await runOperation();
}

async function restartApp({ client, countFault }: FaultContext): Promise<void> {
  await client.restart();
  countFault('restart');
}

async function killAfterStorageWrite({
  client,
  random,
  runOperation,
  countFault,
}: FaultContext): Promise<void> {
  let remainingWriteCount = 1 + random.drawInteger(3);
  let shutdown: Promise<void> | undefined;
  client.onStorageWrite = () => {
    if (--remainingWriteCount === 0) shutdown = client.kill();
  };
  await runOperation();
  client.onStorageWrite = undefined;
  if (!shutdown) return;

  await shutdown;
  await client.restart();
  countFault('killAfterStorageWrite');
}

async function failStorageWrites({ client, random, runOperation, countFault }: FaultContext): Promise<void> {
  const previousFailureCount = client.failedWriteCount;
  const restoreStorage = client.app.device.failStorageWrites();
  if (random.drawInteger(3) === 0) {
    await client.restart();
    countFault('restartOnFullDisk');
  }
  await runOperation();
  restoreStorage();
  if (client.failedWriteCount > previousFailureCount) countFault('storageFailure');
}

async function expireSession({ client, countFault }: FaultContext): Promise<void> {
  await client.expireSession();
  countFault('sessionExpiry');
  await client.signIn(client.member);
}

async function switchAccountAfterExpiry(context: FaultContext): Promise<void> {
  await context.client.expireSession();
  await context.client.signIn(getOtherAccount(context));
  context.countFault('accountSwitchAfterExpiry');
}

/** Sign-out warns before it discards work. The user waits for the outbox, and gives up a review draft. */
async function switchAccountAfterSignOut(context: FaultContext): Promise<void> {
  const { client, writes, violations, countFault } = context;
  await waitUntilDrained(client);

  const memberId = client.member.id;
  await client.app.controller.signOut();
  for (const write of writes) {
    if (write.kind === 'reviewDraft' && write.clientName === client.name && write.authorId === memberId) {
      Object.assign(write, { minimumCount: 0, maximumCount: 0 });
    }
  }
  await client.signIn(getOtherAccount(context));
  countFault('accountSwitchAfterSignOut');

  const remainingKeys = [...client.app.device.storageEntries.keys()].filter((key) =>
    isMemberKey(key, memberId),
  );
  violations.push(...remainingKeys.map((key) => `Crossed accounts: ${key} remains after sign-out`));
}

// A lost response is what makes the app resend, so it has three times the weight.
export const FAULTS = [
  cutConnection,
  dropResponse,
  dropResponse,
  dropResponse,
  restartApp,
  killAfterStorageWrite,
  failStorageWrites,
  expireSession,
  switchAccountAfterExpiry,
  switchAccountAfterSignOut,
];
