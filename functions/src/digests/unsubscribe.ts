import { FieldValue } from 'firebase-admin/firestore';
import { onRequest, type Request } from 'firebase-functions/https';
import * as z from 'zod/mini';

import { idSchema } from '@/domain/validation/field-schemas';

import { renderWebPage, getWebPageHeaders } from '../mail/web-page';
import { firestore } from '../platform/firebase';
import { addressHashKey } from '../platform/parameters';
import { isValidUnsubscribeToken } from './unsubscribe-tokens';

const querySchema = z.object({ member: idSchema, token: z.string() });

const CONFIRMATION_PAGE = renderWebPage({
  title: 'Unsubscribe',
  body: `<h1>Stop the morning e&#8209;mail?</h1>
<p>We’ll stop e-mailing you about reviews and other things that are waiting. Sign-in codes and calendar invitations still arrive.</p>
<form method="post"><button name="List-Unsubscribe" value="One-Click">Unsubscribe</button></form>`,
});
const RESULT_PAGE = renderWebPage({
  title: 'Unsubscribed',
  body: `<h1>You’re unsubscribed</h1>
<p>To get the morning e-mail again, open Profile in the app, then Notification settings.</p>`,
});
const INVALID_LINK_PAGE = renderWebPage({
  title: 'Unsubscribe',
  body: `<h1>This link doesn’t work</h1>
<p>Part of it may be missing. You can also turn off the morning e-mail in the app: open Profile, then Notification settings.</p>`,
});

/** RFC 8058 allows the body as multipart/form-data or URL-encoded. */
async function isOneClickRequest(request: Request): Promise<boolean> {
  if (request.method !== 'POST' || !request.is(['multipart/form-data', 'urlencoded'])) return false;
  const headers = { 'content-type': request.get('content-type') ?? '' };
  const form = await new Response(request.rawBody.toString(), { headers }).formData();
  return form.get('List-Unsubscribe') === 'One-Click';
}

function disableDigest(memberId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const member = await transaction.get(firestore.collection('members').doc(memberId));
    if (!member.exists || member.get('status') === 'deleted') return;

    transaction.set(
      firestore.collection('notificationPreferences').doc(memberId),
      { orgId: member.get('orgId'), isDigestEnabled: false, updatedAt: FieldValue.serverTimestamp() },
      { merge: true },
    );
  });
}

/** Mail scanners fetch links, so only a POST with the one-click body unsubscribes; any other request asks first. */
export const unsubscribe = onRequest({ secrets: [addressHashKey] }, async (request, response) => {
  response.set({ ...getWebPageHeaders(), 'Cache-Control': 'no-store' });
  const query = querySchema.safeParse(request.query).data;

  if (!query || !isValidUnsubscribeToken(query.member, query.token)) {
    response.status(404).send(INVALID_LINK_PAGE);
  } else if (await isOneClickRequest(request)) {
    await disableDigest(query.member);
    response.send(RESULT_PAGE);
  } else {
    response.send(CONFIRMATION_PAGE);
  }
});
