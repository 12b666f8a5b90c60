import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';

it('ignores a second press while onPress is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Send" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('is enabled again after onPress settles', async () => {
  render(<Button label="Send" onPress={() => Promise.resolve()} />);

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});
