import type { ToastOptions } from "../context/ToastContext";
import { useQueue } from "./useQueue";
import { useToast } from "./useToast";

/**
 * Returns a function that shows `toast` for a queued write, only while the queue holds no refused
 * write. The toast would otherwise contradict `RefusedWritesBanner`.
 */
export function useQueuedWriteToast(): (toast: ToastOptions) => void {
  const queue = useQueue();
  const showToast = useToast();

  function hasRefusedWrite(): boolean {
    return queue.getSnapshot().items.some(({ status }) => status === "refused");
  }

  function subscribeToDismissal(dismiss: () => void): () => void {
    const dismissIfRefused = (): void => {
      if (hasRefusedWrite()) dismiss();
    };
    // A refusal can arrive between showToast() and the render that subscribes.
    dismissIfRefused();
    return queue.subscribe(dismissIfRefused);
  }

  return (toast) => {
    if (!hasRefusedWrite()) showToast({ ...toast, subscribeToDismissal });
  };
}
