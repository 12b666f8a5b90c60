import { readMail } from './mail';

/** Waits for `address` to have `minimumCount` messages, and returns the newest one's code, as printed. */
export async function readSignInCode(address: string, minimumCount = 1): Promise<string> {
  const { text } = await readMail(address, minimumCount);
  const code = /^[0-9A-Z]{4}-[0-9A-Z]{4}$/m.exec(text)?.[0];
  if (!code) throw new Error(`The newest message to ${address} holds no sign-in code`);
  return code;
}
