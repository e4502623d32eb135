import { use } from "react";

import { ToastDispatchContext, type ToastOptions } from "../context/ToastContext";

/** Returns a function that shows `toast`, or dismisses the current one when passed null. */
export function useToast(): (toast: ToastOptions | null) => void {
  const showToast = use(ToastDispatchContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider ancestor");
  return showToast;
}
