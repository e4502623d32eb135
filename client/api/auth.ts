import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useAuth } from "../hooks/useAuth";
import { useCurrentUser } from "../hooks/useCurrentUser";
import { ApiError } from "../lib/apiError";
import { getAuthorizationHeaders } from "../services/apiConnection";
import { getDeviceTimeZone } from "../services/deviceTimeZone";
import {
  type AuthSession,
  requestPasswordReset,
  resetPassword,
  type ResetPasswordRequest,
  signIn,
  type SignInRequest,
  signOut,
  signUp,
  type SignUpRequest,
} from "./generated";

/** A mutation that signs the user in with the token from its response. */
function useAuthenticatingMutation<Body>(
  sendRequest: (body: Body) => Promise<{ data: AuthSession }>,
): UseMutationResult<void, Error, Body> {
  const auth = useAuth();
  return useMutation({ mutationFn: async (body) => auth.signIn((await sendRequest(body)).data) });
}

async function signUpInDeviceZone(body: SignUpRequest): Promise<{ data: AuthSession }> {
  try {
    return await signUp({ body: { ...body, timeZone: getDeviceTimeZone() } });
  } catch (error) {
    // A phone can report a zone that has no IANA name, such as GMT+01:00.
    if (error instanceof ApiError && error.fields.includes("timeZone")) return signUp({ body });
    throw error;
  }
}

export function useSignUpMutation(): UseMutationResult<void, Error, SignUpRequest> {
  return useAuthenticatingMutation(signUpInDeviceZone);
}

export function useSignInMutation(): UseMutationResult<void, Error, SignInRequest> {
  return useAuthenticatingMutation((body) => signIn({ body }));
}

export function useResetPasswordMutation(): UseMutationResult<void, Error, ResetPasswordRequest> {
  return useAuthenticatingMutation((body) => resetPassword({ body }));
}

export function useRequestResetCodeMutation(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (email) => requestPasswordReset({ body: { email } }) });
}

/**
 * Returns a function that signs out at once, offline too. If the request to revoke the token
 * fails, the phone has still erased it, and the server expires it as unused.
 */
export function useSignOut(): () => void {
  const auth = useAuth();
  const user = useCurrentUser();
  return () => {
    void signOut({ throwOnError: false, headers: getAuthorizationHeaders() });
    auth.signOut(user, "signOut");
  };
}
