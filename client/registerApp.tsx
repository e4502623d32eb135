import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "./App";
import type { Services } from "./services/types";

/** Starts the app with the given services. Each entry point calls it once. */
export function registerApp(services: Services): void {
  preventAutoHideAsync().catch((error: unknown) =>
    services.crashReporter.recordError(error, "keepSplashScreen"),
  );
  registerRootComponent(() => <App services={services} />);
}
