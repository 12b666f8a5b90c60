import { fireEvent, screen } from '@testing-library/react-native';

import { listMail } from './mail';
import { readSignInCode } from './read-sign-in-code';

/** Submits `address` on the rendered Sign-in screen, and returns the code that the SMTP server receives. */
export async function requestEmailedCode(address: string): Promise<string> {
  const previousMailCount = (await listMail(address)).length;
  fireEvent.changeText(await screen.findByLabelText('Work e-mail'), address);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await screen.findByLabelText('Sign-in code');
  return readSignInCode(address, previousMailCount + 1);
}

/**
 * Signs in through the real screens of an app that is rendered signed out. Resolves once the code is
 * submitted; the caller waits for the screen that it expects.
 */
export async function signInWithEmailedCode(address: string): Promise<void> {
  const code = await requestEmailedCode(address);
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), code);
}
