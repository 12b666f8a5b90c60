import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

// A query by role and name can take longer than the default interval of 50 ms, and would block the app's event loop.
const ROLE_WAIT_OPTIONS = { interval: 200 };

/** Waits until the button is enabled, because a press on a disabled button is ignored without an error. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }, ROLE_WAIT_OPTIONS));
}

/** Presses a button of the open sheet, also when the screen behind it has one with the same name. */
export async function pressSheetButton(name: string | RegExp): Promise<void> {
  const sheet = await waitFor(() => screen.UNSAFE_getByType(Modal));
  await userEvent.press(await within(sheet).findByRole('button', { name, disabled: false }));
}

export async function pressTab(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name }, ROLE_WAIT_OPTIONS));
}

export async function chooseRecipient(name: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Search people'), name);
  await pressButton(new RegExp(`^(?!Remove|Recognition|View).*${name}`));
}

/** Selects a value in the native picker, which iOS shows in a sheet. */
export async function selectOption(fieldLabel: string, value: string): Promise<void> {
  const isInSheet = screen.queryByTestId('option-picker') === null;
  if (isInSheet) await pressButton(new RegExp(`^${fieldLabel}`));
  fireEvent(await screen.findByTestId('option-picker'), 'valueChange', value);
  if (isInSheet) await pressButton('Done');
}

/** Starts on Home and stops before Send. */
export async function composeFeedback(recipientName: string, body: string): Promise<void> {
  await pressButton('Give feedback');
  await chooseRecipient(recipientName);
  fireEvent.changeText(screen.getByLabelText('Your feedback'), body);
}
