import { MutationObserver, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ToastProvider } from '@/components/ui/toast-provider';

import { SheetInterruptionProvider } from './sheet-interruption-provider';

const MESSAGE = /^Something changed/;
const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: 0 } } });

function App({ hasScreen = true, hasSheet = true, isSheetVisible = true }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <QueryClientProvider client={queryClient}>
        <ToastProvider>
          {hasScreen && (
            <SheetInterruptionProvider>
              {hasSheet && <BottomSheet visible={isSheetVisible} title="Publish" onClose={jest.fn()} />}
            </SheetInterruptionProvider>
          )}
        </ToastProvider>
      </QueryClientProvider>
    </SafeAreaInsetsContext>
  );
}

beforeEach(() => {
  render(<App />);
});

it('shows a toast when an open sheet unmounts', () => {
  screen.rerender(<App hasSheet={false} />);

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

it('shows no toast when the sheet was closed first', () => {
  screen.rerender(<App isSheetVisible={false} />);

  screen.rerender(<App hasSheet={false} />);

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

it('shows no toast when the whole screen unmounts', () => {
  screen.rerender(<App hasScreen={false} />);

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

it('shows no toast when an action started while the sheet was open', async () => {
  await new MutationObserver(queryClient, { mutationFn: async () => null }).mutate();

  screen.rerender(<App hasSheet={false} />);

  expect(screen.queryByText(MESSAGE)).toBeNull();
});
