import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

const AUTOSAVE_INTERVAL_MS = 5000;

/** Calls `save` every 5 seconds, when the app leaves the foreground, and on unmount. */
export function useAutosave(save: () => void): void {
  const onSave = useEffectEvent(save);

  useEffect(() => {
    const timer = setInterval(() => onSave(), AUTOSAVE_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') onSave();
    });
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
      onSave();
    };
  }, []);
}
