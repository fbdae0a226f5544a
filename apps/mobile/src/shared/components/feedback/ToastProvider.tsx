import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 10_000;

interface Toast {
  message: string;
  tone?: 'neutral' | 'negative';
  action?: { label: string; onPress: () => void };
}

type SetToast = (toast: Toast | null) => void;

export const ToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<SetToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

/** Returns a function that shows a toast in place of the current one; null dismisses it. */
export function useToast(): SetToast {
  const setToast = use(SetToastContext);
  if (!setToast) {
    throw new Error('useToast requires an enclosing ToastProvider');
  }
  return setToast;
}
