import { millisecondsInMinute } from "date-fns/constants";

import { subscribeToForeground } from "./foreground";

/**
 * Calls `listener` at the start of each minute and when the app returns to the foreground, since
 * timers do not run in the background. Returns the function that unsubscribes.
 */
export function subscribeToClock(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    const delayMs = millisecondsInMinute - (Date.now() % millisecondsInMinute);
    timer = setTimeout(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }

  scheduleTick();
  const unsubscribeFromForeground = subscribeToForeground(listener);
  return () => {
    clearTimeout(timer);
    unsubscribeFromForeground();
  };
}
