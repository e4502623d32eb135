import type { InitialState } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useAuth } from "../hooks/useAuth";
import { ForgotPasswordScreen } from "../screens/auth/ForgotPasswordScreen";
import { ResetPasswordScreen } from "../screens/auth/ResetPasswordScreen";
import { SignInScreen } from "../screens/auth/SignInScreen";
import { SignUpScreen } from "../screens/auth/SignUpScreen";
import { WelcomeScreen } from "../screens/auth/WelcomeScreen";
import { NavigationRoot } from "./NavigationRoot";
import { Stack, STACK_OPTIONS } from "./stack";

function getExpiredState(email: string): InitialState {
  return { routes: [{ name: "Welcome" }, { name: "SignIn", params: { email, isExpired: true } }] };
}

/** Starts at Welcome, or at a prefilled Sign in after the server has refused the token. */
export function AuthNavigator(): ReactElement {
  const { state } = useAuth();
  const previous = state.status === "signedOut" ? state.previous : undefined;
  const isExpired = previous?.reason === "expired";

  return (
    <NavigationRoot
      key={previous?.reason}
      initialState={isExpired ? getExpiredState(previous.user.email) : undefined}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
