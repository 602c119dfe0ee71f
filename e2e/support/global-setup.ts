import path from "node:path";

import { ROOT_DIRECTORY } from "../../scripts/content/files.ts";
import { exportWebApp } from "../../scripts/release/export-web.ts";
import { SENTRY_DSN } from "./sentry.ts";
import { startTestServer } from "./server.ts";

/** Serves a production-mode export of the dev entry point. Returns the teardown function. */
export default function setUpServer() {
  process.env.EXPO_PUBLIC_SENTRY_DSN = SENTRY_DSN;
  const outputDirectory = path.join(ROOT_DIRECTORY, ".cache/e2e-web");
  exportWebApp({ projectDirectory: path.join(ROOT_DIRECTORY, "dev"), outputDirectory });
  return startTestServer(outputDirectory);
}
