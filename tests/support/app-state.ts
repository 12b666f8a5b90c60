import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls every listener that was added since `AppState.addEventListener` was last cleared. */
export function emitAppState(appState: AppStateStatus): void {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) act(() => listener(appState));
}
