import type { Member } from '@/domain/members/member';
import { createNoteQuery, createPrivateNoteQuery } from '@/lib/one-on-ones/one-on-one-queries';
import type { MemberSession } from '@/stores/member-session';
import { AgendaEditor } from '@/stores/one-on-ones/agenda-editor';
import { PrivateNoteEditor } from '@/stores/one-on-ones/private-note-editor';
import { SessionController } from '@/stores/session-controller';

import { getTexts } from './agenda-item-fixture';
import { signInAsMember } from './sign-in-as-member';
import { createTestDevice, type TestDevice } from './test-device';
import { waitUntil } from './wait-until';

export interface NoteClient {
  device: TestDevice;
  controller: SessionController;
  session: MemberSession;
}

/** Starts the app's stores, without screens, on a device that is signed in. */
export async function launchNoteClient(device: TestDevice): Promise<NoteClient> {
  const controller = new SessionController(device.services);
  device.onShutdown(() => controller.stop());
  await controller.start();
  return { device, controller, session: await waitUntil(() => controller.store.getState().session) };
}

export async function createNoteClient(member: Member): Promise<NoteClient> {
  const device = await createTestDevice({ crashReporter: { reportError: () => undefined } });
  await signInAsMember(device, member);
  return launchNoteClient(device);
}

/** Opens the editors of a note, as its screen does, without listeners. */
export function openEditors({ session }: NoteClient, noteId: string) {
  const agenda = new AgendaEditor(session, noteId);
  const privateNote = new PrivateNoteEditor(session, noteId);
  agenda.start();
  privateNote.start();

  return {
    agenda,
    privateNote,
    getTexts: () => getTexts(agenda.store.getState().rows),
    getRowKey: (text: string) => agenda.store.getState().rows.find((row) => row.text === text)?.rowKey ?? '',
    addItem(text: string) {
      agenda.setText(agenda.addRow() ?? '', text);
      return agenda.focusRow(null);
    },
    writePrivateNote(body: string) {
      privateNote.setBody(body);
      return privateNote.save();
    },
  };
}

/** Loads a note and opens its editors. With `isLive` false, the device learns of changes only by saving. */
export async function openNoteAs(member: Member, noteId: string, { isLive = true } = {}) {
  const client = await createNoteClient(member);
  const { session } = client;
  const observers = [
    session.liveQueries.getObserver(createNoteQuery(session, noteId)),
    session.liveQueries.getObserver(createPrivateNoteQuery(session, noteId)),
  ];
  const subscriptions = observers.map((observer) => observer.subscribe(() => undefined));
  await waitUntil(() => observers.every((observer) => observer.getState().isSynced));
  if (!isLive) for (const unsubscribe of subscriptions) unsubscribe();
  return { ...client, ...openEditors(client, noteId) };
}

/** Waits until the client has neither a draft nor an outbox item. */
export async function waitUntilSynced({ session }: NoteClient): Promise<void> {
  await waitUntil(() => {
    expect([...session.storage.listNames('draft'), ...session.storage.listNames('outbox')]).toEqual([]);
  });
}

export function reconnect(client: NoteClient): Promise<void> {
  client.device.goOnline();
  return waitUntilSynced(client);
}
