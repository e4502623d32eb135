import { onlineManager } from "@tanstack/react-query";
import { hide as hideSplashScreen } from "expo-splash-screen";
import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { useServices } from "../hooks/useServices";
import { removeStoredQueryCaches } from "../services/queryCacheStore";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation("errors");
  const { files, crashReporter } = useServices();

  async function restartApp(): Promise<void> {
    // Cached data may have caused the fault. Offline it is the only copy, so it stays.
    if (onlineManager.isOnline()) {
      await removeStoredQueryCaches(files).catch((error: unknown) =>
        crashReporter.recordError(error, "removeQueryCache"),
      );
    }
    resetErrorBoundary();
  }

  return (
    <Screen>
      <EmptyState
        illustration="error"
        title={t("boundary.title")}
        message={t("boundary.message")}
        action={{ label: t("boundary.action"), onPress: restartApp }}
      />
    </Screen>
  );
}

/** Reports a rendering fault and offers to start the app again from its first screen. */
export function AppErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useServices();
  const handleError = (error: unknown): void => {
    crashReporter.recordError(error, "render");
    // A fault during start-up would otherwise stay hidden behind it.
    hideSplashScreen();
  };
  return (
    <ErrorBoundary FallbackComponent={ErrorFallback} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
}
