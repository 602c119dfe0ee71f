import type { ResetRequest, SignUpRequest } from "@sumizora/core";
import { createStore } from "zustand/vanilla";

import type { AuthApi } from "@/services/api/auth-api";

interface CodeFlowState {
  email: string;
  /** The password chosen at sign-up. Null in a reset, which asks for it together with the code. */
  password: string | null;
  isCodeSent: boolean;
}

/** Carries a sign-up or a reset from screen to screen, in memory and so never in a URL. */
export function createCodeFlow(api: AuthApi) {
  const store = createStore<CodeFlowState>(() => ({
    email: "",
    password: null,
    isCodeSent: false,
  }));

  async function sendSignUpCode({ email, password }: SignUpRequest) {
    await api.requestSignUpCode({ email, password });
    store.setState({ email, password, isCodeSent: true });
  }

  async function sendResetCode({ email }: ResetRequest) {
    await api.requestResetCode({ email });
    store.setState({ email, password: null, isCodeSent: true });
  }

  function resendCode() {
    const { email, password } = store.getState();
    return password === null ? sendResetCode({ email }) : sendSignUpCode({ email, password });
  }

  /** Discards the flow. `email` prefills the next one. */
  function resetFlow(email = "") {
    store.setState({ ...store.getInitialState(), email });
  }

  return { store, sendSignUpCode, sendResetCode, resendCode, resetFlow };
}
