// Installs the loader behind `import()`, which inline requires would otherwise delay.
import "expo";

import type { CrashReporter } from "@/services/ports";

/** Loads the SDK as a separate script, so that the first screen does not wait for it. */
export function startCrashReporter(dsn: string): CrashReporter {
  const loadedReporter = import("@/services/crash-reports/sentry").then(
    ({ startSentry }) => startSentry(dsn),
    // Content blockers refuse the script, and the app then runs without reports.
    () => undefined,
  );
  const reporter: CrashReporter = {
    setUserId: (userId) => void loadedReporter.then((loaded) => loaded?.setUserId(userId)),
    reportError: (error) => void loadedReporter.then((loaded) => loaded?.reportError(error)),
  };

  // These listeners cover the time until the SDK has installed its own.
  const controller = new AbortController();
  const options = { signal: controller.signal };
  addEventListener("error", ({ error }) => reporter.reportError(error), options);
  addEventListener("unhandledrejection", ({ reason }) => reporter.reportError(reason), options);
  void loadedReporter.then(() => controller.abort());

  return reporter;
}
