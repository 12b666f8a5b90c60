import type { AppServices } from '@/lib/services/app-services';
import type { MemberStorage } from '@/lib/storage/member-storage';

import type { SessionRecord } from './session-record';

/** What `lib/` functions need in order to act for the signed-in member. */
export interface MemberContext extends AppServices, SessionRecord {
  storage: MemberStorage;
}
