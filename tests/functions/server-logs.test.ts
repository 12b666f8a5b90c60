import { readFile } from 'node:fs/promises';

import { EMULATOR_LOG_PATH } from '@/dev/backend/emulator-log-path';
import { UNDELIVERABLE_MAIL_DOMAIN } from '@/dev/backend/received-mail';
import { replyToFeedbackContract } from '@/domain/feedback/feedback';
import { inviteMemberContract } from '@/domain/members/invitations';
import { verifySignInCodeContract } from '@/domain/sign-in/sign-in';
import { callFunction, expectRefusal, expectUnauthenticated } from '@/tests/support/call-function';
import { createFeedbackFixture } from '@/tests/support/feedback-fixtures';
import { requestCode } from '@/tests/support/sign-in-calls';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';
import { waitUntil } from '@/tests/support/wait-until';

let team: TeamFixture;
let logOffset: number;
beforeEach(async () => {
  team = await createTeamFixture();
  logOffset = (await readFile(EMULATOR_LOG_PATH, 'utf8')).length;
});

/** Waits until this test's part of the log matches `pattern`, and returns the `texts` that it holds. */
async function findLoggedTexts(pattern: RegExp, texts: string[]) {
  const log = await waitUntil(async () => {
    const output = (await readFile(EMULATOR_LOG_PATH, 'utf8')).slice(logOffset);
    return pattern.test(output) && output;
  });
  return texts.filter((text) => log.includes(text));
}

it('logs no address, code or token of a sign-in', async () => {
  const { email } = team.report;
  const request = await requestCode(email);
  await callFunction(null, verifySignInCodeContract, request);
  await expectRefusal(callFunction(null, verifySignInCodeContract, request), 'code_used');

  const texts = [email, request.code, request.code.replace('-', ''), request.signInRequestId];
  expect(await findLoggedTexts(/("callable":"verifySignInCode"[^]*){2}/, texts)).toEqual([]);
});

it('logs no name or address of an invitation that the mail server refuses', async () => {
  const invitation = { email: `${createUniqueId()}@${UNDELIVERABLE_MAIL_DOMAIN}`, name: createUniqueId() };
  const { memberId } = await callFunction(team.admin, inviteMemberContract, invitation);

  const texts = [invitation.email, invitation.name, team.admin.email];
  expect(await findLoggedTexts(new RegExp(`${memberId} was not sent`), texts)).toEqual([]);
});

it('logs no stored or submitted text with an unhandled error', async () => {
  const [body, tone, replyBody] = [createUniqueId(), createUniqueId(), createUniqueId()];
  const feedback = await createFeedbackFixture(team.colleague, team.report, { body, tone: tone as never });

  await expect(
    callFunction(team.report, replyToFeedbackContract, { feedbackId: feedback.id, body: replyBody }),
  ).rejects.toMatchObject({ code: 'functions/internal' });

  expect(await findLoggedTexts(/Unhandled error[^]*constructive/, [body, tone, replyBody])).toEqual([]);
});

it('logs a call without an ID token as unauthenticated', async () => {
  await expectUnauthenticated(callFunction(null, inviteMemberContract, { email: team.report.email }));

  const outcome = '"callable":"inviteMember","outcome":"unauthenticated"';
  expect(await findLoggedTexts(/"callable":"inviteMember","outcome":"(?!success)/, [outcome])).toEqual([
    outcome,
  ]);
});
