import { randomUUID } from "expo-crypto";

import { createAuth } from "@/services/account/auth";
import type { BillingFactory } from "@/services/billing";
import { startSentry } from "@/services/crash-reports/sentry";
import { restrictToActiveTab } from "@/services/platform/active-tab";
import { systemClock } from "@/services/platform/clock";
import { isInForeground, subscribeToForeground } from "@/services/platform/foreground";
import { openMmkvStore } from "@/services/platform/mmkv";
import { createNetworkStore } from "@/services/platform/network";
import { createNotifier } from "@/services/platform/notifier";
import { secureStore } from "@/services/platform/secure-store";
import { deleteSharedFile } from "@/services/platform/share-file";
import { isStorageAllowed } from "@/services/platform/storage-permission";
import type { CrashReporter } from "@/services/ports";
import { showToast } from "@/services/toast";

const DISABLED_CRASH_REPORTER: CrashReporter = { setUserId() {}, reportError() {} };

interface ServicesOptions {
  /** The server's origin, such as https://sumizora.example.com. */
  apiUrl: string;
  /** Without it, nothing is reported. */
  sentryDsn?: string;
  /** Without it, the Paywall says that subscriptions are not on sale. */
  createBilling?: BillingFactory;
}

export type Services = ReturnType<typeof createServices>;

/** Binds the services to the platform. Each entry point calls this once. */
export function createServices(options: ServicesOptions) {
  const apiUrl = options.apiUrl.replace(/\/+$/, "");
  const crashReporter = options.sentryDsn
    ? startSentry(options.sentryDsn)
    : DISABLED_CRASH_REPORTER;
  const network = createNetworkStore();
  const createId = () => randomUUID();

  const ports = restrictToActiveTab({
    apiUrl,
    fetch: (url, init) => fetch(url, init),
    openStore: openMmkvStore,
    secureStore,
    isStorageAllowed,
    deleteSharedFile,
    isInForeground,
    subscribeToForeground,
    network,
    clock: systemClock,
    yieldToUi: () => new Promise((resolve) => setTimeout(resolve)),
    createId,
    random: Math.random,
    showToast,
    crashReporter,
    notifier: createNotifier(),
  });
  const auth = createAuth(ports);

  return { apiUrl, auth, network, crashReporter, createId, createBilling: options.createBilling };
}
