import type { Firestore } from 'firebase-admin/firestore';

import type { Feedback } from '@/domain/feedback/feedback';
import type { Member } from '@/domain/members/member';
import type { Organisation } from '@/domain/organisations/organisation';
import type { Recognition } from '@/domain/recognition/recognition';

/** The demo organisation's core documents, as the app reads them: timestamps are epoch milliseconds. */
export interface SeededCompany {
  /** The Admin SDK, which bypasses the security rules. */
  firestore: Firestore;
  orgId: string;
  organisation: Organisation;
  members: Member[];
  /** Newest first, with the ids `feedback-1`, `feedback-2` and so on. */
  feedback: Feedback[];
  /** Newest first, with the ids `recognition-1`, `recognition-2` and so on. */
  recognition: Recognition[];
}

/** The type of the `seedFeature` export of each file in dev/seed/features/. */
export type FeatureSeed = (company: SeededCompany) => Promise<unknown>;
