import type { DigestItem } from '@/domain/digests/digest';
import type { Member } from '@/domain/members/member';
import type { NotificationKind } from '@/domain/notifications/notification';

export interface DigestClock {
  now: number;
  /** The date in the organisation's time zone. */
  today: string;
}

/** A feature's tasks in the morning e-mail. List it in digests/digest-sources.ts. */
export interface DigestSource {
  /** The kinds that announce these tasks. An unread one starts a digest, and muting them leaves the tasks out. */
  notificationKinds: readonly NotificationKind[];
  /** Returns what is still to do. */
  listWaitingItems(member: Member, clock: DigestClock): Promise<DigestItem[]>;
}
