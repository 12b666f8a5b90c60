import { doc, getDocFromCache } from 'firebase/firestore';

import type { Note } from '@/domain/one-on-ones/note';
import { getPrivateNoteId } from '@/domain/one-on-ones/private-note';
import { getApplauseId } from '@/domain/recognition/recognition';
import { recordApplause } from '@/functions/src/recognition/record-applause';
import { getReviewDraftKey } from '@/lib/reviews/review-draft';
import { MemberStorage } from '@/lib/storage/member-storage';
import { toAgenda } from '@/stores/one-on-ones/agenda-rows';

import { adminFirestore, listDocuments, readDocument } from '../admin';
import { listTeamNotes, readNote } from '../note-fixture';
import { waitUntil } from '../wait-until';
import { retryServerWrite } from './retry-server-write';
import type { OpenNote, SimulatedClient } from './simulated-client';
import type { RunContext } from './simulation-context';
import { CONTESTED_ITEM_PREFIX, type SimulationFixture } from './simulation-fixture';
import { listSurveyRecords } from './survey-rounds';
import { describeMismatch, type FinalRecord } from './write-log';

const CONVERGENCE_TIMEOUT_MS = 20_000;

/** Signs in as each of the client's accounts in turn, the current one first, and runs `action`. */
export async function runForEachAccount(client: SimulatedClient, action: () => Promise<void>): Promise<void> {
  await action();
  for (const member of client.accounts.filter(({ id }) => id !== client.member.id)) {
    await client.expireSession();
    await client.signIn(member);
    await action();
  }
}

async function compareEditors({ member }: SimulatedClient, { noteId, agenda, privateNote }: OpenNote) {
  const storedPrivateNote = await readDocument(`privateNotes/${getPrivateNoteId(noteId, member.id)}`);
  const { agenda: storedAgenda, version } = await readNote(noteId);
  const { rows, draft } = agenda.store.getState();
  return [
    ...describeMismatch('Refusal and version', [draft?.refusal, draft?.base?.version], [null, version]),
    ...describeMismatch('Agenda', toAgenda(rows), storedAgenda),
    ...describeMismatch('Private note', privateNote.store.getState().body, storedPrivateNote?.body ?? ''),
  ];
}

/**
 * Returns whether the Firestore SDK itself reports an outdated note as current. The emulator can deliver
 * concurrent commits out of order, and the SDK then ignores the earlier one for as long as it runs.
 */
async function isSdkCacheStale(client: SimulatedClient): Promise<boolean> {
  if (!client.listListenerStates().every(({ isSynced }) => isSynced)) return false;

  const paths = client.openNotes.flatMap(({ noteId }) => [
    `notes/${noteId}`,
    `privateNotes/${getPrivateNoteId(noteId, client.member.id)}`,
  ]);
  for (const path of paths) {
    const cachedSnapshot = await getDocFromCache(doc(client.app.session.firestore, path));
    if (cachedSnapshot.get('version') !== (await readDocument(path))?.version) return true;
  }
  return false;
}

/** Waits until every open editor shows the server's agenda and private note, and describes those that never do. */
export async function findDivergedEditors(
  client: SimulatedClient,
  { countFault }: RunContext,
): Promise<string[]> {
  const listMismatches = async () =>
    (await Promise.all(client.openNotes.map((note) => compareEditors(client, note)))).flat();
  const waitForConvergence = () =>
    waitUntil(async () => (await listMismatches()).length === 0, CONVERGENCE_TIMEOUT_MS).catch(() => false);

  if (await waitForConvergence()) return [];
  if (await isSdkCacheStale(client)) {
    countFault('staleEmulatorListener');
    await client.restart();
    if (await waitForConvergence()) return [];
  }
  const listeners = JSON.stringify(client.listListenerStates());
  return [`Diverged: ${client.name}, with listeners ${listeners}`, ...(await listMismatches())];
}

/** Delivers every applause event once more. The platform retries a failed trigger, and the emulator does not. */
export async function redeliverApplauseEvents({ team }: SimulationFixture): Promise<void> {
  const applause = await adminFirestore
    .collection('applause')
    .where('orgId', '==', team.organisation.id)
    .get();
  for (const data of applause.docs) await retryServerWrite(() => recordApplause({ data } as never));
}

/** A carried item counts where its copy is. A late edit of the contested item may remain only on the original. */
function listAgendaRecords({ agenda, carriedOutIds }: Note): FinalRecord[] {
  return agenda
    .filter(({ id, text }) => !carriedOutIds.includes(id) || text.startsWith(CONTESTED_ITEM_PREFIX))
    .map(({ authorId, editorId, text, ownerId, done }) => ({
      kind: 'agenda',
      authorId: editorId ?? authorId,
      text,
      state: { ownerId, isOpen: !done },
    }));
}

export async function listServerRecords({ team }: SimulationFixture): Promise<FinalRecord[]> {
  const filters = { orgId: team.organisation.id };
  const records: FinalRecord[] = [];
  for (const { fromId, body } of await listDocuments('feedback', filters)) {
    records.push({ kind: 'feedback', authorId: fromId, text: body });
  }
  for (const { id, fromId, message, applauderIds } of await listDocuments('recognition', filters)) {
    records.push({ kind: 'recognition', authorId: fromId, text: message });
    for (const memberId of applauderIds) {
      records.push({ kind: 'applause', authorId: memberId, text: `<${getApplauseId(id, memberId)}>` });
    }
  }
  records.push(...(await listTeamNotes(team)).flatMap(listAgendaRecords));
  for (const { authorId, body } of await listDocuments('privateNotes', filters)) {
    records.push({ kind: 'privateNote', authorId, text: body });
  }
  for (const { ownerId, title, description } of await listDocuments('goals', filters)) {
    records.push({ kind: 'goal', authorId: ownerId, text: title + description });
  }
  for (const { ownerId, note } of await listDocuments('goalCheckIns', filters)) {
    records.push({ kind: 'checkIn', authorId: ownerId, text: note });
  }
  return [...records, ...(await listSurveyRecords(filters))];
}

/** Reads from the device's disk, as the next launch would. */
export function listReviewDraftRecords(
  client: SimulatedClient,
  fixture: SimulationFixture,
): Promise<FinalRecord[]> {
  return Promise.all(
    client.accounts.map(async ({ id }): Promise<FinalRecord> => {
      const storage = await MemberStorage.open(client.app.device.services.keyValueStorage, id);
      const draft = storage.read(getReviewDraftKey(fixture.getAssignment(id).id));
      return { kind: 'reviewDraft', authorId: id, text: String(draft?.answers.qNotes ?? '') };
    }),
  );
}
