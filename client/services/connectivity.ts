import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Makes React Query's managers the app's one source for "online" and "in the foreground". */
export function trackConnectivity(): void {
  // The reachability probe would contact a third party, and API failures tell us more.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) => {
      setFocused(state === "active");
      // iOS reports no network change to a backgrounded app, which could then stay offline.
      if (state === "active") void NetInfo.refresh();
    });
    return () => subscription.remove();
  });
}
