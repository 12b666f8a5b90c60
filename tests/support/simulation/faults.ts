import { createSendQuotaFixture } from '../feedback-fixtures';
import { scheduleNote } from '../meeting-calls';
import { drainOutbox } from './drain-outbox';
import { answerSurvey, sendFeedback, sendRecognition } from './form-operations';
import {
  claimSharedAction,
  editOwnAgendaItem,
  removeOwnAgendaItem,
  updateOwnAgendaItem,
} from './note-operations';
import { retryServerWrite } from './retry-server-write';
import { UNDELIVERABLE_TEXT } from './simulated-client';
import type { Operation, SimulationContext } from './simulation-context';
import { isMemberKey } from './write-log';

const WRITE_REQUEST_NAMES = ['commit', 'createRecognition', 'saveNote', 'submitSurveyResponse'];
/** The operations whose result changes when the meetings have changed before they reach the server. */
const DATE_DEPENDENT_OPERATIONS = [
  updateOwnAgendaItem,
  editOwnAgendaItem,
  removeOwnAgendaItem,
  claimSharedAction,
  answerSurvey,
];

export interface FaultContext extends SimulationContext {
  /** Performs and counts one user action: `operation` if the screen offers it, or else a random one. */
  runOperation(operation?: Operation): Promise<void>;
}

function getOtherAccount({ client }: FaultContext) {
  const [first, second] = client.accounts;
  return client.member.id === first.id ? second : first;
}

async function dropConnection({ client, random, runOperation, countFault }: FaultContext): Promise<void> {
  client.app.device.goOffline();
  countFault('connectionCut');
  await runOperation();
  if (random.pickInteger(3) === 0) {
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
  let remainingWriteCount = 1 + random.pickInteger(3);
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
  if (random.pickInteger(3) === 0) {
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

/** Sign-out warns before it discards work. The user waits for the outbox, and discards a review draft. */
async function switchAccountAfterSignOut(context: FaultContext): Promise<void> {
  const { client, writes, violations, countFault } = context;
  await drainOutbox(context);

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

async function failAllFunctions({ client, runOperation, countFault }: FaultContext): Promise<void> {
  const { device } = client.app;
  const requestCount = device.requests.length;
  const restoreFunctions = device.failCalls(() => true);
  await runOperation(sendRecognition);
  await runOperation();
  restoreFunctions();
  if (device.requests.slice(requestCount).some(({ service }) => service === 'functions')) {
    countFault('functionOutage');
  }
}

/** The item stays in the outbox until `drainOutbox` finds it stalled, and counts the fault. */
async function failFunctionPermanently(context: FaultContext): Promise<void> {
  await sendRecognition(context, UNDELIVERABLE_TEXT);
}

/** The member's feedback and recognition are refused until days pass. */
async function exhaustSendQuota({ client, runOperation }: FaultContext): Promise<void> {
  await retryServerWrite(() => createSendQuotaFixture(client.member));
  await runOperation(sendFeedback);
}

async function passDaysOffline(context: FaultContext): Promise<void> {
  const { client, server, violations, runOperation, countFault } = context;
  client.app.device.goOffline();
  for (const operation of DATE_DEPENDENT_OPERATIONS) await runOperation(operation);
  violations.push(...(await server.passDays()));
  client.app.device.goOnline();
  countFault('daysPassedOffline');
}

/** A meeting today takes the carried items from the one that was next, where the offline client edits them. */
async function insertMeetingOffline({
  client,
  fixture,
  runOperation,
  countFault,
}: FaultContext): Promise<void> {
  client.app.device.goOffline();
  for (const operation of DATE_DEPENDENT_OPERATIONS) await runOperation(operation);
  await retryServerWrite(() => scheduleNote(fixture.team, fixture.team.report, 0));
  client.app.device.goOnline();
  countFault('meetingInsertedOffline');
}

async function killCycleJobs({ server, violations }: FaultContext): Promise<void> {
  violations.push(...(await server.runCycle()));
}

// A lost response is what makes the app resend, so it has the most weight.
const WEIGHTS_BY_FAULT = new Map([
  [dropResponse, 16],
  [dropConnection, 5],
  [restartApp, 2],
  [killAfterStorageWrite, 5],
  [failStorageWrites, 5],
  [expireSession, 2],
  [switchAccountAfterExpiry, 2],
  [switchAccountAfterSignOut, 2],
  [failAllFunctions, 2],
  [failFunctionPermanently, 2],
  [exhaustSendQuota, 1],
  [passDaysOffline, 2],
  [insertMeetingOffline, 1],
  [killCycleJobs, 1],
]);

/** Each fault occurs as often as its weight. */
export const FAULTS = [...WEIGHTS_BY_FAULT].flatMap(([fault, weight]) =>
  Array.from({ length: weight }, () => fault),
);
