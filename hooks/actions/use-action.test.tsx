import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ToastProvider } from '@/components/ui/toast-provider';

import { useAction } from './use-action';

jest.mock('@/context/services-context', () => ({ useServices: () => ({ auth: {}, crashReporter: {} }) }));
jest.mock('@/context/session-context', () => ({
  useSessionController: () => ({ connectivity: { getState: () => ({ isOnline: true }) } }),
}));

const NETWORK_ERROR = { code: 'unavailable' };

let save;

function DatePicker() {
  const [date, setDate] = useState('Monday');
  const action = useAction((value) => save(value));
  return (
    <>
      <Button label="Choose Friday" onPress={() => setDate('Friday')} />
      <Button label="Save" onPress={() => action.run(date)} />
    </>
  );
}

const pressButton = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

beforeEach(() => {
  save = jest.fn().mockRejectedValue(NETWORK_ERROR);
  render(
    <QueryClientProvider client={new QueryClient()}>
      <ToastProvider>
        <DatePicker />
      </ToastProvider>
    </QueryClientProvider>,
  );
});

it('sends the same input on Retry', async () => {
  await pressButton('Save');

  await pressButton('Retry');

  expect(save.mock.calls).toEqual([['Monday'], ['Monday']]);
});

it('offers Retry again when a retry fails', async () => {
  await pressButton('Save');

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('withdraws Retry when another control is pressed', async () => {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Retry' });

  await pressButton('Choose Friday');

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('reports a failure without Retry when the input changed during the request', async () => {
  let rejectSave;
  save.mockReturnValue(new Promise((_resolve, reject) => (rejectSave = reject)));
  await pressButton('Save');
  await pressButton('Choose Friday');

  await act(async () => rejectSave(NETWORK_ERROR));

  expect(await screen.findByText('We couldn’t confirm that it worked. Please try again.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
