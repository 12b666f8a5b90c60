import { createContext, use } from 'react';

export type ToastOptions = {
  message: string;
  /** Defaults to `success`. */
  tone?: 'success' | 'error' | 'warning' | 'info';
  action?: { label: string; onPress: () => void };
  /** Skips this toast when another is visible, because that one is more specific. */
  isFallback?: boolean;
  /** Hides the toast when it aborts. */
  signal?: AbortSignal;
};

export type ToastControls = {
  /** Replaces the visible toast, if any. */
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
};

export const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  const controls = use(ToastContext);
  if (!controls) throw new Error('useToast requires a ToastProvider ancestor');
  return controls;
}
