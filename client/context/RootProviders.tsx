import type { ReactElement, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { i18n } from "../locales/i18n";
import type { Services } from "../services/types";
import { MotionProvider } from "./MotionContext";
import { ServicesContext } from "./ServicesContext";
import { ThemeProvider } from "./ThemeContext";
import { ToastProvider } from "./ToastContext";

interface RootProvidersProps {
  services: Services;
  children: ReactNode;
}

/** The providers that every screen needs, signed in or not. */
export function RootProviders({ services, children }: RootProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <MotionProvider>
                  <ToastProvider>{children}</ToastProvider>
                </MotionProvider>
              </ThemeProvider>
            </I18nextProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
