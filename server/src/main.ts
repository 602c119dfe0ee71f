import path from "node:path";

import { environmentSchema, parseEnvironment } from "./config/environment.ts";
import { runEntryPoint } from "./config/operator-error.ts";
import { createApp, startListening } from "./create-app.ts";
import { PostgresStorageModule } from "./database/postgres-storage.module.ts";
import { SmtpMailer } from "./mail/smtp-mailer.ts";

await runEntryPoint(async () => {
  const environment = parseEnvironment(environmentSchema, {
    ...process.env,
    // The release build inlines this value, so that the CSP matches the web app built with it.
    EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
  });
  const app = await createApp({
    config: {
      // The release build puts these directories beside the bundle.
      WEB_DIRECTORY: path.join(import.meta.dirname, "web"),
      PAGES_DIRECTORY: path.join(import.meta.dirname, "pages"),
      ...environment,
    },
    mailer: new SmtpMailer(environment.SMTP_URL, environment.SMTP_FROM),
    storageModule: PostgresStorageModule.forRoot(environment.DATABASE_URL),
  });
  app.enableShutdownHooks(["SIGINT", "SIGTERM"], { useProcessExit: true });
  console.log(`Sumizora is listening on port ${await startListening(app)}.`);
});
