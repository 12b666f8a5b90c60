import { screen, userEvent } from '@testing-library/react-native';

export function getRating(prompt: string, rating: number) {
  return screen.getByRole('radio', { name: `${prompt}, ${rating} of 5` });
}

export async function chooseRating(prompt: string, rating: number): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name: `${prompt}, ${rating} of 5` }));
}

export async function toggleCheckbox(name: RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}
