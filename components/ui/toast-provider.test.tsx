import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { ToastProvider } from '@/components/ui/toast-provider';
import { useToast, type ToastOptions } from '@/context/toast-context';

function ToastTrigger({ label = 'Show', options }: { label?: string; options: ToastOptions }) {
  const { showToast } = useToast();
  return <Button label={label} onPress={() => showToast(options)} />;
}

function renderToast(options: ToastOptions, isSheetVisible = false) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ToastProvider>
        <ToastTrigger options={options} />
        <ToastTrigger label="Show fallback" options={{ message: 'Changed', isFallback: true }} />
        <BottomSheet visible={isSheetVisible} title="Invite" onClose={jest.fn()} />
      </ToastProvider>
    </SafeAreaInsetsContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Show' }));
}

it('runs the action of a toast', () => {
  const onPress = jest.fn();
  renderToast({ message: 'Not sent', tone: 'error', action: { label: 'Retry', onPress } });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('dismisses a toast on press', () => {
  renderToast({ message: 'Sent' });

  fireEvent.press(screen.getByText('Sent'));

  expect(screen.queryByText('Sent')).toBeNull();
});

it('keeps a visible toast when a fallback follows', () => {
  renderToast({ message: 'Sent' });

  fireEvent.press(screen.getByRole('button', { name: 'Show fallback' }));

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

it('draws the toast inside an open sheet', () => {
  renderToast({ message: 'Sent' }, true);

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Sent')).toBeOnTheScreen();
});
