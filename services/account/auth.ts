import type { Account, ConfirmRequest, DeleteAccountRequest, SignInRequest } from "@sumizora/core";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { createCodeFlow } from "@/services/account/code-flow";
import { createLocalCopies } from "@/services/account/local-copies";
import { openLogin, type Login, type LoginEndReason } from "@/services/account/login";
import type { CopySummary } from "@/services/account/summarize-copy";
import type { UserServices } from "@/services/account/user-services";
import { createAuthApi } from "@/services/api/auth-api";
import { createHttpClient } from "@/services/api/http-client";
import { createUserApi } from "@/services/api/user-api";
import type { Ports } from "@/services/ports";
import { createDeviceStorage, type Credentials } from "@/services/storage/device-storage";
import { waitAtMost } from "@/services/wait-at-most";

/** Sign-in waits this long for the first sync, so that Study opens with the learner's progress. */
const FIRST_SYNC_TIMEOUT_MS = 4_000;
/** Lets the first screen appear before the requests are built. */
const LAUNCH_SYNC_DELAY_MS = 250;
const EXPIRED_EMAIL_KEY = "expired-email";

const SIGN_OUT_MESSAGES: Record<LoginEndReason, string> = {
  unauthorized: "Please sign in again. Your progress is still on this device.",
  account_deleted: "Your account has been deleted.",
};

interface AuthState {
  account: Account | null;
  /** Outlives a sign-out, because signed-in screens render once more as they unmount. */
  userServices: UserServices | null;
  /** Left by an earlier account with the same address. The sign-in waits for `resolveEarlierCopy`. */
  earlierCopy: CopySummary | null;
}

export function createAuth(ports: Ports) {
  const deviceStorage = createDeviceStorage(ports);
  const localCopies = createLocalCopies(deviceStorage);
  const authApi = createAuthApi(createHttpClient(ports));
  const codeFlow = createCodeFlow(authApi, deviceStorage.guest, ports.clock);
  const store = createStore<AuthState>(() => ({
    account: null,
    userServices: null,
    earlierCopy: null,
  }));
  let credentials: Credentials | undefined;
  let earlierCopy: CopySummary | null = null;
  let login: Login | undefined;

  function replaceLogin(nextCredentials: Credentials | undefined) {
    login?.close();
    credentials = nextCredentials;
    ports.crashReporter.setUserId(credentials?.user.id ?? null);
    earlierCopy = credentials ? localCopies.findEarlierCopy(credentials.user) : null;
    if (credentials && earlierCopy) localCopies.pinCopy(credentials.user);
    login =
      credentials && !earlierCopy
        ? openLogin({ ports, localCopies, credentials, onEnded: handleLoginEnded })
        : undefined;
    // Also at a signed-out launch, in case the app was killed during a sign-out.
    if (!login) ports.notifier?.replaceReminders([]).catch(ports.crashReporter.reportError);
  }

  function publishLogin() {
    const userServices = login?.services ?? store.getState().userServices;
    store.setState({ account: login?.services.account ?? null, userServices, earlierCopy });
  }

  function loadStoredLogin() {
    replaceLogin(deviceStorage.readCredentials());
    login?.services.sync.syncAfter(LAUNCH_SYNC_DELAY_MS);
    publishLogin();
  }

  async function syncAndPublishLogin() {
    if (login) await waitAtMost(ports.clock, FIRST_SYNC_TIMEOUT_MS, login.services.sync.syncNow());
    publishLogin();
  }

  async function startLogin(requestCredentials: () => Promise<Credentials>) {
    // Before the request, which may use up a mailed code.
    deviceStorage.assertAllowed();
    const newCredentials = await requestCredentials();
    localCopies.evictOtherCaches(newCredentials.user);
    deviceStorage.writeCredentials(newCredentials);
    deviceStorage.guest.remove(EXPIRED_EMAIL_KEY);
    replaceLogin(newCredentials);
    await syncAndPublishLogin();
    codeFlow.resetFlow();
  }

  async function resolveEarlierCopy(action: "adopt" | "erase") {
    if (!credentials || !earlierCopy) return;
    if (action === "adopt") localCopies.adoptEarlierCopy(credentials.user);
    else localCopies.eraseCopy(credentials.user);
    replaceLogin(credentials);
    await syncAndPublishLogin();
  }

  function endLogin() {
    deviceStorage.removeCredentials();
    replaceLogin(undefined);
    publishLogin();
  }

  function handleLoginEnded(reason: LoginEndReason, { email }: Account) {
    if (reason === "unauthorized") deviceStorage.guest.write(EXPIRED_EMAIL_KEY, email);
    endLogin();
    ports.showToast({ message: SIGN_OUT_MESSAGES[reason] });
  }

  /** Works offline. The user's unsent data stays on the device for their next sign-in. */
  function signOut() {
    if (!credentials) return;
    const api = createUserApi(createHttpClient(ports, credentials.token));
    // A token that cannot be revoked now expires on the server.
    api.revokeToken().catch(() => {});
    endLogin();
  }

  loadStoredLogin();

  return {
    store,
    codeFlow,
    confirmCode: (request: ConfirmRequest) => startLogin(() => authApi.confirmCode(request)),
    signIn: (request: SignInRequest) => startLogin(() => authApi.signIn(request)),
    resolveEarlierCopy,
    signOut,
    deleteAccount: async (request: DeleteAccountRequest) => login?.deleteAccount(request),
    /** The address whose token the server refused, until the next sign-in. */
    getExpiredEmail: () => deviceStorage.guest.read(EXPIRED_EMAIL_KEY, z.string()),
  };
}
