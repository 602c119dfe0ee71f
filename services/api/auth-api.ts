import {
  codeSentResponseSchema,
  signInResponseSchema,
  type ConfirmRequest,
  type ResetRequest,
  type SignInRequest,
  type SignUpCodeRequest,
} from "@sumizora/core";

import type { SendRequest } from "@/services/api/http-client";

export type AuthApi = ReturnType<typeof createAuthApi>;

/** The routes that need no token. */
export function createAuthApi(send: SendRequest) {
  return {
    requestSignUpCode: (body: SignUpCodeRequest) =>
      send({ method: "POST", path: "/auth/signup", body, responseSchema: codeSentResponseSchema }),

    requestResetCode: (body: ResetRequest) =>
      send({ method: "POST", path: "/auth/reset", body, responseSchema: codeSentResponseSchema }),

    confirmCode: (body: ConfirmRequest) =>
      send({ method: "POST", path: "/auth/confirm", body, responseSchema: signInResponseSchema }),

    signIn: (body: SignInRequest) =>
      send({ method: "POST", path: "/auth/signin", body, responseSchema: signInResponseSchema }),
  };
}
