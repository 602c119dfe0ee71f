import {
  CODE_LIFETIME_MINUTES,
  MS_PER_MINUTE,
  type ResetRequest,
  type SignUpCodeRequest,
} from "@sumizora/core";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

import type { AuthApi } from "@/services/api/auth-api";
import type { Clock } from "@/services/ports";
import type { JsonStorage } from "@/services/storage/json-storage";

const SENT_CODE_KEY = "sent-code";

const sentCodeSchema = z.object({
  email: z.string(),
  purpose: z.enum(["sign-up", "reset"]),
  expiresAt: z.number(),
});

type CodePurpose = z.infer<typeof sentCodeSchema>["purpose"];

interface CodeFlowState {
  email: string;
  /** Null until a code has been sent. */
  purpose: CodePurpose | null;
  /** Chosen at sign-up, and never stored. When it is null, it is asked for together with the code. */
  password: string | null;
}

/** Carries a sign-up or a reset from screen to screen, and through a relaunch while the mail is read. */
export function createCodeFlow(api: AuthApi, storage: JsonStorage, clock: Clock) {
  const store = createStore<CodeFlowState>(() => ({ email: "", purpose: null, password: null }));

  function recordSentCode(email: string, purpose: CodePurpose, password: string | null) {
    const expiresAt = clock.now() + CODE_LIFETIME_MINUTES * MS_PER_MINUTE;
    storage.write(SENT_CODE_KEY, { email, purpose, expiresAt });
    store.setState({ email, purpose, password });
  }

  async function sendSignUpCode({ email, password }: SignUpCodeRequest) {
    await api.requestSignUpCode({ email, password });
    recordSentCode(email, "sign-up", password ?? null);
  }

  async function sendResetCode({ email }: ResetRequest) {
    await api.requestResetCode({ email });
    recordSentCode(email, "reset", null);
  }

  function resendCode() {
    const { email, purpose, password } = store.getState();
    if (purpose === "reset") return sendResetCode({ email });
    return sendSignUpCode({ email, password: password ?? undefined });
  }

  /** Discards the flow. `email` prefills the next one. */
  function resetFlow(email = "") {
    storage.remove(SENT_CODE_KEY);
    store.setState({ ...store.getInitialState(), email });
  }

  const sentCode = storage.read(SENT_CODE_KEY, sentCodeSchema);
  if (sentCode && sentCode.expiresAt > clock.now()) {
    store.setState({ email: sentCode.email, purpose: sentCode.purpose });
  } else {
    resetFlow();
  }

  return { store, sendSignUpCode, sendResetCode, resendCode, resetFlow };
}
