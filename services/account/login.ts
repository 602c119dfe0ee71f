import type { Account, DeleteAccountRequest } from "@sumizora/core";

import type { LocalCopies } from "@/services/account/local-copies";
import { createUserServices } from "@/services/account/user-services";
import { hasErrorCode } from "@/services/api/errors";
import { createHttpClient, type SendRequest } from "@/services/api/http-client";
import { createUserApi } from "@/services/api/user-api";
import type { Ports } from "@/services/ports";
import type { Credentials } from "@/services/storage/device-storage";

export type Login = ReturnType<typeof openLogin>;
export type LoginEndReason = "unauthorized" | "account_deleted";

interface LoginOptions {
  ports: Ports;
  localCopies: LocalCopies;
  credentials: Credentials;
  /** Called when the token is no longer valid on the server. */
  onEnded(reason: LoginEndReason, account: Account): void;
}

/** Opens a user's services for the lifetime of one token. */
export function openLogin({ ports, localCopies, credentials, onEnded }: LoginOptions) {
  const { token, user: account } = credentials;
  const storage = localCopies.openCopy(account);
  const sendWithToken = createHttpClient(ports, token);
  let isOpen = true;
  let isDeleted = false;

  const sendRequest: SendRequest = async (request) => {
    const responseBody = await sendWithToken(request).catch((error: unknown) => {
      if (isOpen) handleRequestError(error);
      throw error;
    });
    // Rejecting stops a sync that is in progress from writing after a sign-out.
    if (!isOpen) throw new Error(`Response to ${request.path} arrived after sign-out`);
    return responseBody;
  };
  const api = createUserApi(sendRequest);
  const services = createUserServices({ ports, account, storage, sendRequest });
  const unsubscribeFromSync = services.sync.store.subscribe(({ status }) => {
    if (status !== "synced") return;
    unsubscribeFromSync();
    localCopies.unpinCopy(account);
  });

  function handleRequestError(error: unknown) {
    if (hasErrorCode(error, "unauthorized")) handleRefusedToken();
    if (hasErrorCode(error, "account_deleted")) handleDeletion();
  }

  function handleRefusedToken() {
    localCopies.pinCopy(account);
    onEnded("unauthorized", account);
  }

  function handleDeletion() {
    isDeleted = true;
    // The token is removed last: after a kill in between, the next request erases again.
    localCopies.eraseCopy(account);
    onEnded("account_deleted", account);
  }

  /** Rejects, and erases nothing, unless the server confirms the deletion. */
  async function deleteAccount(request: DeleteAccountRequest) {
    try {
      await api.deleteAccount(request);
      handleDeletion();
    } catch (error) {
      // An `account_deleted` error, from a retry or from a concurrent sync, also confirms it.
      if (!isDeleted) throw error;
    }
  }

  function close() {
    isOpen = false;
    services.dispose();
    storage.close();
  }

  return { services, deleteAccount, close };
}
