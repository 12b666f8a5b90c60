import { getOpenItems } from '@/domain/one-on-ones/note';
import { getPrivateNoteId } from '@/domain/one-on-ones/private-note';
import { getApplauseId } from '@/domain/recognition/recognition';
import { recordApplause } from '@/functions/src/recognition/record-applause';
import { getReviewDraftKey } from '@/lib/reviews/review-draft';
import { MemberStorage } from '@/lib/storage/member-storage';
import { toAgenda } from '@/stores/one-on-ones/agenda-rows';

import { adminFirestore, listDocuments, readDocument } from '../admin';
import { listTeamNotes, readNote } from '../note-fixture';
import { waitUntil } from '../wait-until';
import type { SimulatedClient } from './simulated-client';
import type { SimulationFixture } from './simulation-fixture';
import type { FinalRecord } from './write-log';

const DRAIN_TIMEOUT_MS = 150_000;

/** Signs in as each of the client's accounts in turn, the current one first, and runs `action`. */
export async function runForEachAccount(client: SimulatedClient, action: () => Promise<void>): Promise<void> {
  await action();
  for (const member of client.accounts.filter(({ id }) => id !== client.member.id)) {
    await client.expireSession();
    await client.signIn(member);
    await action();
  }
}

export async function waitUntilDrained(client: SimulatedClient): Promise<void> {
  // The autosave of an open note, which repeats a save that failed.
  await Promise.all(
    client.openNotes.flatMap(({ agenda, privateNote }) => [agenda.save(), privateNote.save()]),
  );
  await waitUntil(() => {
    const { controller, session } = client.app;
    // Skips the backoff, as returning to the foreground does.
    controller.resumeOutbox();
    expect(session.outbox.store.getState().items).toEqual([]);
  }, DRAIN_TIMEOUT_MS);
}

/** Waits until every open editor shows the server's agenda and private note. */
export async function waitUntilConverged(client: SimulatedClient): Promise<void> {
  for (const { noteId, agenda, privateNote } of client.openNotes) {
    await waitUntil(async () => {
      const storedPrivateNote = await readDocument(
        `privateNotes/${getPrivateNoteId(noteId, client.member.id)}`,
      );
      expect(toAgenda(agenda.store.getState().rows)).toEqual((await readNote(noteId)).agenda);
      expect(privateNote.store.getState().body).toBe(storedPrivateNote?.body ?? '');
    });
  }
}

/**
 * Delivers every applause event once more. The platform retries a failed trigger and the emulator does not,
 * although it fails any commit during which another client's Listen stream closes.
 */
export async function redeliverApplauseEvents({ team }: SimulationFixture): Promise<void> {
  const applause = await adminFirestore
    .collection('applause')
    .where('orgId', '==', team.organisation.id)
    .get();
  for (const data of applause.docs) await waitUntil(() => recordApplause({ data } as never));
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
  for (const note of await listTeamNotes(team)) {
    const openItems = getOpenItems(note);
    for (const item of note.agenda) {
      const state = { ownerId: item.ownerId, isOpen: openItems.includes(item) };
      records.push({ kind: 'agenda', authorId: item.editorId ?? item.authorId, text: item.text, state });
    }
  }
  for (const { authorId, body } of await listDocuments('privateNotes', filters)) {
    records.push({ kind: 'privateNote', authorId, text: body });
  }
  return records;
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
