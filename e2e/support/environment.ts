import { execFileSync } from "node:child_process";

/** E2E_TARGET=dev runs the tests against a running `npm run dev`, not a web export. */
export const IS_DEV_TARGET = process.env.E2E_TARGET === "dev";

export const PORTS = IS_DEV_TARGET
  ? { app: 8081, api: 3000, inbox: 1080, smtp: 1025 }
  : { app: 3900, api: 3900, inbox: 3901, smtp: 3902 };

export const APP_URL = `http://localhost:${PORTS.app}`;
export const API_URL = `http://localhost:${PORTS.api}`;
export const INBOX_URL = `http://127.0.0.1:${PORTS.inbox}`;

/** This list replaces Playwright's own, so it repeats the entries that these tests depend on. */
const DISABLED_FEATURES = [
  // Chromium would render its address bar's pop-ups for each test, at over a second of CPU time.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "PaintHolding",
  // These contact Google's servers.
  "AimEnabled",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
];

export function getLaunchOptions() {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"]).toString().trim(),
    args: [`--disable-features=${DISABLED_FEATURES.join()}`],
  };
}
