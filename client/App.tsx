import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { type ReactElement, useEffect, useState } from "react";

import { configureHttpClient } from "./api/httpClient";
import { createQueryClient } from "./api/queryClient";
import { AppErrorBoundary } from "./components/AppErrorBoundary";
import { OfflineAnnouncer } from "./components/OfflineAnnouncer";
import { SystemBars } from "./components/SystemBars";
import { FONT_ASSETS } from "./constants/fonts";
import { AccountLoader } from "./context/AccountLoader";
import { AuthProvider } from "./context/AuthProvider";
import { RootProviders } from "./context/RootProviders";
import { useAuth } from "./hooks/useAuth";
import { useServices } from "./hooks/useServices";
import { AccountNavigator } from "./navigation/AccountNavigator";
import { AuthNavigator } from "./navigation/AuthNavigator";
import { cleanUpAccount } from "./navigation/cleanUpAccount";
import { NavigationRoot } from "./navigation/NavigationRoot";
import { trackConnectivity } from "./services/connectivity";
import type { Services } from "./services/types";

function SignedOutApp(): ReactElement {
  const { crashReporter } = useServices();
  const [queryClient] = useState(() => createQueryClient(crashReporter));
  return (
    <QueryClientProvider client={queryClient}>
      <AuthNavigator />
    </QueryClientProvider>
  );
}

/** Renders nothing, under the splash screen, until the fonts and the stored sign-in have loaded. */
function AppContent(): ReactElement | null {
  const { crashReporter } = useServices();
  const { state } = useAuth();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    if (fontError) crashReporter.recordError(fontError, "loadFonts");
  }, [fontError, crashReporter]);

  if (state.status === "restoring" || !(areFontsLoaded || fontError)) return null;
  if (state.status === "signedOut") return <SignedOutApp />;
  return (
    <AccountLoader key={state.credentials.token} credentials={state.credentials}>
      <NavigationRoot>
        <AccountNavigator />
      </NavigationRoot>
    </AccountLoader>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  useEffect(() => {
    configureHttpClient(services.apiUrl);
    trackConnectivity();
  }, [services]);

  return (
    <RootProviders services={services}>
      <SystemBars />
      <OfflineAnnouncer />
      <AppErrorBoundary>
        <AuthProvider cleanUp={cleanUpAccount}>
          <AppContent />
        </AuthProvider>
      </AppErrorBoundary>
    </RootProviders>
  );
}
