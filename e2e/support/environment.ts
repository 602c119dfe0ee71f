import { execFileSync } from "node:child_process";

/** E2E_TARGET=dev runs the tests against a running `npm run dev`, not a web export. */
export const IS_DEV_TARGET = process.env.E2E_TARGET === "dev";

const DEV_PORTS = {
  app: Number(process.env.DEV_APP_PORT ?? 8081),
  api: Number(process.env.PORT ?? 3000),
  inbox: Number(process.env.DEV_INBOX_PORT ?? 1080),
  smtp: Number(process.env.DEV_SMTP_PORT ?? 1025),
};

export const PORTS = IS_DEV_TARGET ? DEV_PORTS : { app: 3900, api: 3900, inbox: 3901, smtp: 3902 };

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
