import type { Member } from '@/domain/members/member';
import { createNoteQuery, createPrivateNoteQuery } from '@/lib/one-on-ones/one-on-one-queries';
import { AgendaEditor } from '@/stores/one-on-ones/agenda-editor';
import { PrivateNoteEditor } from '@/stores/one-on-ones/private-note-editor';

import { getTexts } from './agenda-item-fixture';
import { launchHeadlessAppAsMember, type HeadlessApp } from './headless-app';
import { waitUntil } from './wait-until';

/** Opens the editors of a note, as its screen does, without listeners. */
export function openEditors({ session }: HeadlessApp, noteId: string) {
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

/** Loads a note and opens its editors. With `isLive` false, the device receives changes only in save responses. */
export async function openNoteAs(member: Member, noteId: string, { isLive = true } = {}) {
  const client = await launchHeadlessAppAsMember(member);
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
export async function waitUntilSynced({ session }: HeadlessApp): Promise<void> {
  await waitUntil(() => {
    expect([...session.storage.listNames('draft'), ...session.storage.listNames('outbox')]).toEqual([]);
  });
}

export function reconnectClient(client: HeadlessApp): Promise<void> {
  client.device.goOnline();
  return waitUntilSynced(client);
}
