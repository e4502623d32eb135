import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { notifyManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { act, render, renderHook, waitFor } from "@testing-library/react-native";
import {
  act as actSync,
  type ComponentType,
  createElement,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from "react";

import { profileKey } from "../../api/account";
import type { User } from "../../api/generated";
import { createQueryClient } from "../../api/queryClient";
import { AccountProviders } from "../../context/AccountProviders";
import { AuthContext } from "../../context/AuthContext";
import { RootProviders } from "../../context/RootProviders";
import { Stack, STACK_OPTIONS } from "../../navigation/stack";
import { createQueryCacheStore } from "../../services/queryCacheStore";
import { buildUser } from "./builders";
import { createFakeServices } from "./fakeServices";
import { createFakeSocket } from "./fakeSocket";
import "./mockApi";

interface RenderOptions {
  user?: User;
  /** The route params of the screen under test. */
  params?: object;
  /** Rendered beside the navigator, so that it stays mounted when the screen closes. */
  overlay?: ReactNode;
  services?: ReturnType<typeof createFakeServices>;
  /** Runs before the first render, for example to fill the cache. */
  prepareQueryClient?: (queryClient: ReturnType<typeof createQueryClient>) => void;
}

const SCREEN_UNDER_TEST = "ScreenUnderTest";
const PREVIOUS_SCREEN = "PreviousScreen";
const EmptyScreen = () => null;
const TestStack = Stack as any;

// Query updates arrive on a timer, outside any act() of the test.
notifyManager.setNotifyFunction((notify) => {
  if ("IS_REACT_ACT_ENVIRONMENT" in globalThis && globalThis.IS_REACT_ACT_ENVIRONMENT)
    actSync(notify);
  else notify();
});

beforeEach(() => onlineManager.setOnline(true));

export function setOnline(isOnline: boolean) {
  return act(async () => onlineManager.setOnline(isOnline));
}

function createHarness({
  user = buildUser(),
  services = createFakeServices(),
  prepareQueryClient,
}: RenderOptions) {
  const queryClient = createQueryClient(services.crashReporter);
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, retry: false },
    mutations: { ...mutations, gcTime: Infinity },
  });
  queryClient.setQueryData(profileKey, user);
  prepareQueryClient?.(queryClient);

  const socket = createFakeSocket();
  const cacheStore = createQueryCacheStore(queryClient, user.id, services);
  const auth = {
    state: { status: "signedIn", credentials: { token: "token", user } } as const,
    signIn: jest.fn(),
    signOut: jest.fn(),
  };

  function Providers({ children }: { children: ReactNode }) {
    return (
      <RootProviders services={services}>
        <AuthContext value={auth}>
          <QueryClientProvider client={queryClient}>
            <AccountProviders storedUser={user} socket={socket} cacheStore={cacheStore}>
              {children}
            </AccountProviders>
          </QueryClientProvider>
        </AuthContext>
      </RootProviders>
    );
  }

  return { Providers, services, queryClient, socket, auth };
}

/**
 * Renders a screen for a signed-in user, on top of a route named "PreviousScreen". Navigation to
 * any other route is recorded, and `getCurrentRoute` returns it; the screen stays mounted.
 */
export async function renderScreen(
  screen: ReactElement | ComponentType<any>,
  options: RenderOptions = {},
) {
  const { Providers, ...harness } = createHarness(options);
  const navigationRef = createNavigationContainerRef<any>();
  let requestedRoute: { name: string; params?: object } | undefined;

  const result = await render(
    <NavigationContainer
      ref={navigationRef}
      initialState={{
        routes: [{ name: PREVIOUS_SCREEN }, { name: SCREEN_UNDER_TEST, params: options.params }],
      }}
      onUnhandledAction={({ payload }) => (requestedRoute = payload as typeof requestedRoute)}
    >
      <TestStack.Navigator screenOptions={STACK_OPTIONS}>
        <TestStack.Screen name={PREVIOUS_SCREEN} component={EmptyScreen} />
        <TestStack.Screen name={SCREEN_UNDER_TEST}>
          {(props: object) => (isValidElement(screen) ? screen : createElement(screen, props))}
        </TestStack.Screen>
      </TestStack.Navigator>
      {options.overlay}
    </NavigationContainer>,
    { wrapper: Providers },
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));

  function getCurrentRoute() {
    const { name, params } = requestedRoute ?? navigationRef.getCurrentRoute()!;
    return { name, params };
  }

  return {
    ...result,
    ...harness,
    getCurrentRoute,
    goBack: () => act(async () => navigationRef.goBack()),
  };
}

export async function renderHookWithProviders<Result>(
  useHook: () => Result,
  options: RenderOptions = {},
) {
  const { Providers, ...harness } = createHarness(options);
  const hook = await renderHook(useHook, { wrapper: Providers });
  await waitFor(() => expect(hook.result.current).not.toBeNull());
  return { ...hook, ...harness };
}
