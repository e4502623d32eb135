import { ToastDispatchContext, type ToastOptions } from "../context/ToastContext";
import { useRequiredContext } from "./useRequiredContext";

/** Returns a function that shows `toast`, or dismisses the current one when passed null. */
export function useToast(): (toast: ToastOptions | null) => void {
  return useRequiredContext(ToastDispatchContext, "ToastProvider");
}
