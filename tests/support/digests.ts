import type { ReceivedMail } from '@/dev/backend/received-mail';
import { sendDigestsJob } from '@/functions/src/digests/send-digests';
import { deliverMailJob } from '@/functions/src/mail/deliver-mail';

import { getDigestTime } from './digest-time';
import { waitUntilJobFinishes } from './jobs';

/** Runs one organisation's job in this process at `now`, and waits until the emulator has delivered its mail. */
export async function sendDigests(orgId: string, now = getDigestTime(1)) {
  let checkpoint: unknown = null;
  do {
    checkpoint = (await sendDigestsJob.runStoredStep({ input: { orgId }, checkpoint }, now))?.checkpoint;
  } while (checkpoint !== undefined);
  await waitUntilJobFinishes(deliverMailJob, 'all');
}

export function getUnsubscribeUrl({ headerLines }: ReceivedMail) {
  const url = /^List-Unsubscribe:\s+<(.+)>$/m.exec(headerLines.join('\n'))?.[1];
  if (!url) throw new Error('The mail has no List-Unsubscribe header');
  return url;
}
