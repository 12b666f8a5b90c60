import type { Member } from '@/domain/members/member';
import { findLastMeeting, findNextMeeting, type Meeting } from '@/domain/one-on-ones/meeting';
import { createReceivedFeedbackQuery, NO_FEEDBACK_FILTER } from '@/lib/feedback/feedback-queries';
import { createOpenGoalsQuery } from '@/lib/goals/goal-queries';
import type { Identified, LiveQuery } from '@/lib/live-queries/live-query';
import { createNoteQuery, createPrivateNoteQuery } from '@/lib/one-on-ones/one-on-one-queries';
import { createRecognitionFeedQuery } from '@/lib/recognition/recognition-queries';
import type { AppServices } from '@/lib/services/app-services';
import { clearCredentials } from '@/lib/session/credentials';
import type { MemberSession } from '@/stores/member-session';
import { AgendaEditor } from '@/stores/one-on-ones/agenda-editor';
import { PrivateNoteEditor } from '@/stores/one-on-ones/private-note-editor';

import { adminAuth, readDocument } from '../admin';
import { launchHeadlessApp, observeLiveQuery, type HeadlessApp } from '../headless-app';
import { getTeamDate, getTeamPairId } from '../note-fixture';
import { signInAsMember } from '../sign-in-as-member';
import type { TeamFixture } from '../team-fixture';
import { createTestDevice } from '../test-device';
import { waitUntil } from '../wait-until';
import type { SimulationFixture } from './simulation-fixture';

/** The longest that the emulators may take to catch up with four busy clients. */
export const SYNC_TIMEOUT_MS = 150_000;
/** Every call whose input holds this text fails, as it would on a fault in the function. */
export const UNDELIVERABLE_TEXT = 'Undeliverable';

export function createOwnGoalsQuery(session: MemberSession) {
  return createOpenGoalsQuery(session, { access: 'owner', ownerId: session.memberId });
}

/** Returns the pair's last meeting, if any, and its next one. */
async function listCurrentNoteIds(team: TeamFixture): Promise<string[]> {
  const meetings: Meeting[] = (await readDocument(`oneOnOnes/${getTeamPairId(team)}`))?.meetings;
  const today = getTeamDate(team, 0);
  return [findLastMeeting(meetings, today), findNextMeeting(meetings, today)].flatMap(
    (meeting) => meeting?.noteId ?? [],
  );
}

export interface OpenNote {
  noteId: string;
  agenda: AgendaEditor;
  privateNote: PrivateNoteEditor;
}

/** One device that two members share. It keeps the listeners and editors of the app's screens open. */
export class SimulatedClient {
  app!: HeadlessApp;
  member: Member;
  /** The pair's current notes as of the last launch or sign-in. Empty for a member outside the pair. */
  openNotes: OpenNote[] = [];
  isRunning = false;
  failedWriteCount = 0;
  /** Called after each storage write that succeeds. */
  onStorageWrite?: () => void;
  readonly reportedErrors: unknown[] = [];
  readonly answeredSurveyIdByMemberId = new Map<string, string>();
  private currentNoteIds: string[] = [];
  private liveQueries: LiveQuery<Identified>[] = [];

  constructor(
    readonly name: string,
    readonly accounts: readonly [Member, Member],
    private readonly fixture: SimulationFixture,
  ) {
    this.member = accounts[0];
  }

  async start(): Promise<void> {
    const device = await createTestDevice((services) => this.instrumentServices(services));
    device.failCalls(({ body }) => body.includes(UNDELIVERABLE_TEXT));
    await signInAsMember(device, this.member);
    await this.openScreens(await launchHeadlessApp(device));
  }

  get isOnline(): boolean {
    return this.app.controller.connectivity.getState().isOnline;
  }

  /** Ends the process at once: nothing is stored or sent after this call. */
  kill(): Promise<void> {
    this.isRunning = false;
    return this.app.device.close();
  }

  async restart(): Promise<void> {
    await this.kill();
    await this.app.device.restart();
    await this.openScreens(await launchHeadlessApp(this.app.device));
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
    await this.openScreens({ controller, device, session });
  }

  listListenerStates() {
    return this.liveQueries.map((liveQuery) => {
      const { status, isSynced } = this.app.session.liveQueries.getObserver(liveQuery).getState();
      return { name: liveQuery.cacheKey.name, status, isSynced };
    });
  }

  private observeQuery(liveQuery: LiveQuery<Identified>): void {
    observeLiveQuery(this.app.session, liveQuery);
    this.liveQueries.push(liveQuery);
  }

  private async openScreens(app: HeadlessApp): Promise<void> {
    const { session } = app;
    const { team } = this.fixture;
    const isInPair = [team.manager.id, team.report.id].includes(session.memberId);
    this.app = app;
    this.isRunning = true;
    this.liveQueries = [];
    if (isInPair && this.isOnline) this.currentNoteIds = await listCurrentNoteIds(team);

    this.observeQuery(createRecognitionFeedQuery(session, null));
    this.observeQuery(createReceivedFeedbackQuery(session, NO_FEEDBACK_FILTER));
    this.observeQuery(createOwnGoalsQuery(session));
    this.openNotes = (isInPair ? this.currentNoteIds : []).map((noteId) => {
      this.observeQuery(createNoteQuery(session, noteId));
      this.observeQuery(createPrivateNoteQuery(session, noteId));
      const agenda = new AgendaEditor(session, noteId);
      const privateNote = new PrivateNoteEditor(session, noteId);
      agenda.start();
      privateNote.start();
      return { noteId, agenda, privateNote };
    });
    // The user waits for a note that the device has not stored.
    await waitUntil(
      () =>
        !this.isOnline || this.openNotes.every(({ agenda }) => agenda.store.getState().draft !== undefined),
      SYNC_TIMEOUT_MS,
    );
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
