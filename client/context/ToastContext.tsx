import {
  createContext,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";

import { useIsScreenReaderOn } from "../hooks/useIsScreenReaderOn";
import { playHaptic } from "../services/haptics";
import { announceMessage } from "../services/screenReader";

const TIMEOUT_MS = 4000;
const EXTENDED_TIMEOUT_MS = 10_000;
/** A screen reader user has to move through the screen to reach the action. */
const SCREEN_READER_ACTION_TIMEOUT_MS = 60_000;

export interface ToastOptions {
  message: string;
  tone?: "neutral" | "success" | "error";
  action?: { label: string; onPress: () => void };
  /** Runs while the toast is current, and returns the unsubscribe function. */
  subscribeToDismissal?: (dismiss: () => void) => () => void;
}

/** Separate contexts, so that callers of `useToast` do not re-render when the toast changes. */
export const ToastStateContext = createContext<ToastOptions | null>(null);
export const ToastDispatchContext = createContext<((toast: ToastOptions | null) => void) | null>(
  null,
);

function getTimeoutMs({ action, tone }: ToastOptions, isScreenReaderOn: boolean): number {
  if (action && isScreenReaderOn) return SCREEN_READER_ACTION_TIMEOUT_MS;
  return action || tone === "error" ? EXTENDED_TIMEOUT_MS : TIMEOUT_MS;
}

/** Holds the current toast. The focused `Screen` renders it, so it appears above native modals. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const isScreenReaderOn = useIsScreenReaderOn();

  useLayoutEffect(() => toast?.subscribeToDismissal?.(() => setToast(null)), [toast]);

  useEffect(() => {
    if (!toast) return;
    announceMessage(toast.message);
    if (toast.tone === "success" || toast.tone === "error") playHaptic(toast.tone);
  }, [toast]);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), getTimeoutMs(toast, isScreenReaderOn));
    return () => clearTimeout(timer);
  }, [toast, isScreenReaderOn]);

  return (
    <ToastDispatchContext value={setToast}>
      <ToastStateContext value={toast}>{children}</ToastStateContext>
    </ToastDispatchContext>
  );
}
