import { createContext, useEffect, useState, type ReactElement, type ReactNode } from "react";

import { playHaptic } from "../services/haptics";
import { announceMessage } from "../services/screenReader";

const TIMEOUT_MS = 4000;
const EXTENDED_TIMEOUT_MS = 10_000;

export interface ToastOptions {
  message: string;
  tone?: "neutral" | "success" | "error";
  action?: { label: string; onPress: () => void };
}

/** Separate contexts, so that callers of `useToast` do not re-render when the toast changes. */
export const ToastStateContext = createContext<ToastOptions | null>(null);
export const ToastDispatchContext = createContext<((toast: ToastOptions | null) => void) | null>(
  null,
);

/** Holds the current toast. The focused `Screen` renders it, so it appears above native modals. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (!toast) return;
    announceMessage(toast.message);
    if (toast.tone === "success" || toast.tone === "error") playHaptic(toast.tone);
    const timeoutMs = toast.action || toast.tone === "error" ? EXTENDED_TIMEOUT_MS : TIMEOUT_MS;
    const timer = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastDispatchContext value={setToast}>
      <ToastStateContext value={toast}>{children}</ToastStateContext>
    </ToastDispatchContext>
  );
}
