import type { Account, ConfirmRequest, DeleteAccountRequest, SignInRequest } from "@sumizora/core";
import { createStore } from "zustand/vanilla";

import { createCodeFlow } from "@/services/account/code-flow";
import { openLogin, type Login, type LoginEndReason } from "@/services/account/login";
import type { UserServices } from "@/services/account/user-services";
import { createAuthApi } from "@/services/api/auth-api";
import { createHttpClient } from "@/services/api/http-client";
import type { Ports } from "@/services/ports";
import { createDeviceStorage, type Credentials } from "@/services/storage/device-storage";

/** Sign-in waits this long for the first sync, so that Study opens with the learner's progress. */
const FIRST_SYNC_TIMEOUT_MS = 4_000;
/** Lets the first screen appear before the requests are built. */
const LAUNCH_SYNC_DELAY_MS = 250;

const SIGN_OUT_MESSAGES: Record<LoginEndReason, string> = {
  unauthorized: "Please sign in again. Your progress is safe.",
  account_deleted: "Your account has been deleted.",
};

interface AuthState {
  account: Account | null;
  /** Outlives a sign-out, because signed-in screens render once more as they unmount. */
  userServices: UserServices | null;
}

export function createAuth(ports: Ports) {
  const deviceStorage = createDeviceStorage(ports);
  const authApi = createAuthApi(createHttpClient(ports));
  const codeFlow = createCodeFlow(authApi, deviceStorage.guest, ports.clock);
  const store = createStore<AuthState>(() => ({ account: null, userServices: null }));
  let login: Login | undefined;

  function replaceLogin(credentials: Credentials | undefined) {
    login?.close();
    ports.crashReporter.setUserId(credentials?.user.id ?? null);
    login =
      credentials && openLogin({ ports, deviceStorage, credentials, onEnded: handleLoginEnded });
  }

  function publishLogin() {
    if (login) store.setState({ account: login.services.account, userServices: login.services });
    else store.setState({ account: null });
  }

  /** Makes the login follow the stored credentials, which all tabs share. */
  function loadStoredLogin() {
    const credentials = deviceStorage.readCredentials();
    if (credentials?.token === login?.token) return login?.services.reload();
    replaceLogin(credentials);
    login?.services.sync.syncAfter(LAUNCH_SYNC_DELAY_MS);
    publishLogin();
  }

  async function startLogin(requestCredentials: () => Promise<Credentials>) {
    // Before the request, which may use up a mailed code.
    deviceStorage.assertAllowed();
    const credentials = await requestCredentials();
    deviceStorage.writeCredentials(credentials);
    replaceLogin(credentials);
    await new Promise<void>((resolve) => {
      const cancelTimeout = ports.clock.startTimer(resolve, FIRST_SYNC_TIMEOUT_MS);
      void login?.services.sync.syncNow().then(resolve).then(cancelTimeout);
    });
    publishLogin();
    codeFlow.resetFlow();
  }

  function endLogin() {
    // Another tab may already have stored the token of a later sign-in.
    const storedToken = deviceStorage.readCredentials()?.token;
    if (!storedToken || storedToken === login?.token) deviceStorage.removeCredentials();
    loadStoredLogin();
  }

  function handleLoginEnded(reason: LoginEndReason) {
    endLogin();
    ports.showToast({ message: SIGN_OUT_MESSAGES[reason] });
  }

  /** Works offline. The user's unsent data stays on the device for their next sign-in. */
  function signOut() {
    // A token that cannot be revoked now expires on the server.
    login?.revokeToken().catch(() => {});
    endLogin();
  }

  loadStoredLogin();
  ports.subscribeToExternalWrites(loadStoredLogin);

  return {
    store,
    codeFlow,
    confirmCode: (request: ConfirmRequest) => startLogin(() => authApi.confirmCode(request)),
    signIn: (request: SignInRequest) => startLogin(() => authApi.signIn(request)),
    signOut,
    deleteAccount: async (request: DeleteAccountRequest) => login?.deleteAccount(request),
  };
}
