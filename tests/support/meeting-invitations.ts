import type { Member } from '@/domain/members/member';

import { listMail, waitUntilMailQueueIsEmpty } from './mail';

/** Waits until the queued mail is delivered, and returns the iCalendar objects that `member` has received. */
export async function readInvitations(member: Member): Promise<string[]> {
  await waitUntilMailQueueIsEmpty();
  return (await listMail(member.email ?? '')).flatMap(
    ({ attachments }) => attachments.find(({ contentType }) => contentType === 'text/calendar')?.text ?? [],
  );
}
