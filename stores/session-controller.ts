import { createStore } from 'zustand/vanilla';

import type { Member } from '@/domain/members/member';
import { reportAppFault } from '@/lib/crash-reports/report-app-fault';
import { flushDeviceRemovals, queueDeviceRemoval } from '@/lib/notifications/device-registration';
import { eraseDeletedMembers } from '@/lib/privacy/erase-deleted-members';
import type { AppServices } from '@/lib/services/app-services';
import { clearCredentials, signInWithToken, subscribeToCredentialLoss } from '@/lib/session/credentials';
import { createCurrentMemberQuery } from '@/lib/session/identity-queries';
import { setFirestoreNetworkEnabled } from '@/lib/session/network';
import {
  loadSessionRecord,
  removeSessionRecord,
  saveSessionRecord,
  type SessionRecord,
} from '@/lib/session/session-record';

import { openMemberSession, type MemberSession } from './member-session';

export type SessionEndReason =
  'signed_out' | 'expired' | 'deactivated' | 'deleted' | 'declined' | 'organisation_deleted';

export interface SessionState {
  /** True until the stored session has been read. */
  isRestoring: boolean;
  session: MemberSession | null;
  /** Why the last session ended. */
  endReason: SessionEndReason | null;
}

function getEndReason({ status, hasConfirmedMembership }: Member): SessionEndReason | null {
  if (status === 'deleted') return hasConfirmedMembership ? 'deleted' : 'declined';
  return status === 'deactivated' ? 'deactivated' : null;
}

function shouldKeepDrafts(endReason: SessionEndReason | null): boolean {
  return endReason === 'expired' || endReason === 'deactivated';
}

/** Opens and ends sessions, and tracks connectivity. There is one per `AppRoot`. */
export class SessionController {
  readonly store = createStore<SessionState>(() => ({ isRestoring: true, session: null, endReason: null }));
  readonly connectivity = createStore(() => ({ isOnline: true }));
  private sessionSubscriptions: (() => void)[] = [];
  /** Its storage stays open for the autosaves of screens that unmount, until the next sign-in. */
  private endedSession?: MemberSession;
  private unsubscribeFromConnectivity?: () => void;

  constructor(private readonly services: AppServices) {}

  async start(): Promise<void> {
    const unsubscribe = this.services.subscribeToConnectivity((isOnline) => this.setOnline(isOnline));
    this.unsubscribeFromConnectivity = unsubscribe;
    try {
      const record = await loadSessionRecord(this.services.keyValueStorage);
      const session = record && (await openMemberSession(this.services, record));
      if (this.unsubscribeFromConnectivity !== unsubscribe) session?.stop();
      else if (session) this.activateSession(session);
      else this.cleanUpEndedSessions();
    } finally {
      this.store.setState({ isRestoring: false });
    }
    // Android keeps a shared file after the sheet has closed, and so does a kill while it is open.
    await this.services.removeSharedFiles();
  }

  /** Stops all listeners and timers without signing out. */
  stop(): void {
    this.unsubscribeFromConnectivity?.();
    this.unsubscribeFromConnectivity = undefined;
    this.stopSession();
  }

  async signIn({ customToken, orgId }: { customToken: string; orgId: string }): Promise<void> {
    // A send that is still in flight would continue with the new credentials, and overwrite newer drafts.
    this.endedSession?.storage.close();
    this.endedSession = undefined;
    const record: SessionRecord = { memberId: await signInWithToken(this.services.auth, customToken), orgId };
    await saveSessionRecord(this.services.keyValueStorage, record);
    this.activateSession(await openMemberSession(this.services, record));
  }

  /** Also removes the member's drafts and unsent items from this device. */
  signOut(): Promise<void> {
    return this.endSession('signed_out');
  }

  /** The member's listener may already have ended the session, with a different end reason. */
  async endDeletedOrganisationSession(): Promise<void> {
    await this.endSession('organisation_deleted');
    this.store.setState({ endReason: 'organisation_deleted' });
  }

  /** Sends queued items now, for example when the app returns to the foreground. */
  resumeOutbox(): void {
    if (this.connectivity.getState().isOnline) this.store.getState().session?.outbox.resume();
    this.cleanUpEndedSessions();
  }

  private cleanUpEndedSessions(): void {
    if (!this.connectivity.getState().isOnline) return;
    const { crashReporter } = this.services;
    flushDeviceRemovals(this.services).catch(crashReporter.reportError);
    eraseDeletedMembers(this.services, {
      endedMemberId: shouldKeepDrafts(this.store.getState().endReason)
        ? this.endedSession?.memberId
        : undefined,
      onErase: (memberId) => this.handleErasure(memberId),
    }).catch((error: unknown) => reportAppFault(crashReporter, error));
  }

  private handleErasure(memberId: string): void {
    if (this.endedSession?.memberId !== memberId) return;

    this.endedSession.storage.close();
    if (shouldKeepDrafts(this.store.getState().endReason)) this.store.setState({ endReason: 'deleted' });
  }

  private setOnline(isOnline: boolean): void {
    if (isOnline === this.connectivity.getState().isOnline) return;

    this.connectivity.setState({ isOnline });
    setFirestoreNetworkEnabled(this.services.firestore, isOnline).catch(
      this.services.crashReporter.reportError,
    );
    if (isOnline) this.resumeOutbox();
    else this.store.getState().session?.outbox.pause();
  }

  private activateSession(session: MemberSession): void {
    const { reportError } = this.services.crashReporter;
    const memberObserver = session.liveQueries.getObserver(createCurrentMemberQuery(session));

    this.store.setState({ session, isRestoring: false, endReason: null });
    this.sessionSubscriptions = [
      subscribeToCredentialLoss(session.auth, session.memberId, () => {
        this.endSession('expired').catch((error: unknown) => reportAppFault(session.crashReporter, error));
      }),
      memberObserver.subscribe(() => {
        const [member] = memberObserver.getState().items;
        const endReason = member && getEndReason(member);
        if (endReason) this.endSession(endReason).catch(reportError);
      }),
    ];
    this.resumeOutbox();
  }

  private stopSession(): void {
    for (const unsubscribe of this.sessionSubscriptions.splice(0)) unsubscribe();
    this.store.getState().session?.stop();
  }

  private async endSession(endReason: SessionEndReason): Promise<void> {
    const { session } = this.store.getState();
    if (!session) return;

    this.stopSession();
    this.endedSession = session;
    const deviceRemoval = queueDeviceRemoval(session);
    const erasure = shouldKeepDrafts(endReason)
      ? session.storage.eraseServerCopies()
      : session.storage.eraseAll();
    this.store.setState({ session: null, endReason });
    await Promise.all([
      deviceRemoval,
      erasure,
      session.photoStore.clearCache(),
      session.removeSharedFiles(),
      removeSessionRecord(session.keyValueStorage),
      clearCredentials(session.auth),
    ]);
    this.cleanUpEndedSessions();
  }
}
