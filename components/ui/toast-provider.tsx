import { createContext, use, useEffect, useId, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { playErrorHaptic, playSuccessHaptic } from '@/components/ui/haptics';
import { Toast } from '@/components/ui/toast';
import { createInputEvents, InputEventsContext } from '@/context/input-events-context';
import { ToastContext, type ToastControls, type ToastOptions } from '@/context/toast-context';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

type ViewportState = {
  toastElement: ReactNode;
  activeViewportId: string | undefined;
  setViewportIds: (update: (ids: string[]) => string[]) => void;
};

const ViewportContext = createContext<ViewportState | null>(null);

/** Draws the toast inside a Modal. Only the most recently mounted viewport draws it. */
export function ToastViewport(): ReactNode {
  const id = useId();
  const state = use(ViewportContext);
  const setViewportIds = state?.setViewportIds;

  useEffect(() => {
    setViewportIds?.((ids) => [...ids, id]);
    return () => setViewportIds?.((ids) => ids.filter((viewportId) => viewportId !== id));
  }, [id, setViewportIds]);

  return state?.activeViewportId === id ? state.toastElement : null;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [viewportIds, setViewportIds] = useState<string[]>([]);
  const [inputEvents] = useState(createInputEvents);
  // Consumers list these functions as effect dependencies, so their identity must be stable.
  const [controls] = useState<ToastControls>(() => ({
    showToast(options) {
      const newToast: ToastOptions = { tone: 'success', ...options };
      setToast((current) => (current && options.isFallback ? current : newToast));
      options.signal?.addEventListener('abort', () =>
        setToast((current) => (current === newToast ? null : current)),
      );
    },
    hideToast: () => setToast(null),
  }));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.tone === 'success') playSuccessHaptic();
    if (toast.tone === 'error') playErrorHaptic();

    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const activeViewportId = viewportIds.at(-1);
  const isOverSheet = activeViewportId !== undefined;
  const toastElement = toast && (
    <Toast key={toast.message} {...toast} isOverSheet={isOverSheet} onDismiss={controls.hideToast} />
  );

  return (
    <ToastContext value={controls}>
      <InputEventsContext value={inputEvents}>
        <ViewportContext value={{ toastElement, activeViewportId, setViewportIds }}>
          {children}
        </ViewportContext>
        {!isOverSheet && toastElement}
      </InputEventsContext>
    </ToastContext>
  );
}
