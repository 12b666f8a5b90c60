import type { Member } from '@/domain/members/member';
import { createReceivedFeedbackQuery, NO_FEEDBACK_FILTER } from '@/lib/feedback/feedback-queries';
import { createNoteQuery, createPrivateNoteQuery } from '@/lib/one-on-ones/one-on-one-queries';
import { createRecognitionFeedQuery } from '@/lib/recognition/recognition-queries';
import type { AppServices } from '@/lib/services/app-services';
import { clearCredentials } from '@/lib/session/credentials';
import { AgendaEditor } from '@/stores/one-on-ones/agenda-editor';
import { PrivateNoteEditor } from '@/stores/one-on-ones/private-note-editor';

import { adminAuth } from '../admin';
import { launchHeadlessApp, observeLiveQuery, type HeadlessApp } from '../headless-app';
import { signInAsMember } from '../sign-in-as-member';
import { createTestDevice } from '../test-device';
import { waitUntil } from '../wait-until';
import type { SimulationFixture } from './simulation-fixture';

export interface OpenNote {
  noteId: string;
  agenda: AgendaEditor;
  privateNote: PrivateNoteEditor;
}

/** One device that two members share. It keeps the listeners and editors of the app's screens open. */
export class SimulatedClient {
  app!: HeadlessApp;
  member: Member;
  /** Empty for a member outside the pair. */
  openNotes: OpenNote[] = [];
  isRunning = false;
  failedWriteCount = 0;
  /** Called after each storage write that succeeds. */
  onStorageWrite?: () => void;
  readonly reportedErrors: unknown[] = [];

  constructor(
    readonly name: string,
    readonly accounts: readonly [Member, Member],
    private readonly fixture: SimulationFixture,
  ) {
    this.member = accounts[0];
  }

  async start(): Promise<void> {
    const device = await createTestDevice((services) => this.instrumentServices(services));
    await signInAsMember(device, this.member);
    this.openScreens(await launchHeadlessApp(device));
  }

  /** Ends the process at once: nothing is stored or sent after this call. */
  kill(): Promise<void> {
    this.isRunning = false;
    return this.app.device.close();
  }

  async restart(): Promise<void> {
    await this.kill();
    await this.app.device.restart();
    this.openScreens(await launchHeadlessApp(this.app.device));
  }

  /** Drops the credentials, as Firebase Auth does when its refresh token is refused. */
  async expireSession(): Promise<void> {
    await clearCredentials(this.app.session.auth);
    await waitUntil(() => this.app.controller.store.getState().session === null);
  }

  async signIn(member: Member): Promise<void> {
    const { controller, device } = this.app;
    await controller.signIn({
      customToken: await adminAuth.createCustomToken(member.id),
      orgId: member.orgId,
    });
    const { session } = controller.store.getState();
    if (!session) throw new Error(`${this.name} has no session after the sign-in of ${member.id}`);

    this.member = member;
    this.openScreens({ controller, device, session });
  }

  private openScreens(app: HeadlessApp): void {
    const { session } = app;
    const { team, noteIds } = this.fixture;
    const isInPair = [team.manager.id, team.report.id].includes(session.memberId);
    this.app = app;
    this.isRunning = true;

    observeLiveQuery(session, createRecognitionFeedQuery(session, null));
    observeLiveQuery(session, createReceivedFeedbackQuery(session, NO_FEEDBACK_FILTER));
    this.openNotes = (isInPair ? noteIds : []).map((noteId) => {
      observeLiveQuery(session, createNoteQuery(session, noteId));
      observeLiveQuery(session, createPrivateNoteQuery(session, noteId));
      const agenda = new AgendaEditor(session, noteId);
      const privateNote = new PrivateNoteEditor(session, noteId);
      agenda.start();
      privateNote.start();
      return { noteId, agenda, privateNote };
    });
  }

  private instrumentServices({ keyValueStorage, crashReporter }: AppServices): Partial<AppServices> {
    return {
      crashReporter: { ...crashReporter, reportError: (error) => void this.reportedErrors.push(error) },
      keyValueStorage: {
        ...keyValueStorage,
        setItem: async (key, value) => {
          await keyValueStorage.setItem(key, value).catch((error: unknown) => {
            this.failedWriteCount++;
            throw error;
          });
          this.onStorageWrite?.();
        },
      },
    };
  }
}
