import path from "node:path";

import { parseEnvironment } from "@sumizora/server/config/environment.ts";
import { runEntryPoint } from "@sumizora/server/config/operator-error.ts";
import { createApp, startListening } from "@sumizora/server/create-app.ts";
import { PostgresStorageModule } from "@sumizora/server/database/postgres-storage.module.ts";
import { SmtpMailer } from "@sumizora/server/mail/smtp-mailer.ts";

import { devEnvironmentSchema, ROOT_DIRECTORY } from "./dev-environment.ts";
import { startInbox } from "./inbox.ts";
import { LoggingMailer } from "./logging-mailer.ts";
import { MemoryStorageModule } from "./memory/memory-storage.module.ts";
import { createDatabaseIfMissing } from "./postgres.ts";
import { DevRoutesModule } from "./routes/dev-routes.module.ts";
import { readLogins } from "./seed/logins.ts";
import { seedLogins } from "./seed/seed-logins.ts";

await runEntryPoint(async () => {
  const environment = parseEnvironment(devEnvironmentSchema, process.env);
  const { DATABASE_URL, DEV_DATA_FILE, DEV_INBOX_PORT, DEV_SMTP_PORT, SMTP_FROM, SMTP_URL } =
    environment;

  if (DATABASE_URL) await createDatabaseIfMissing(DATABASE_URL);
  const inbox = await startInbox({ smtp: DEV_SMTP_PORT, web: DEV_INBOX_PORT });
  const app = await createApp({
    config: { ...environment, PAGES_DIRECTORY: path.join(ROOT_DIRECTORY, "pages") },
    mailer: new LoggingMailer(new SmtpMailer(SMTP_URL ?? inbox.smtpUrl, SMTP_FROM)),
    storageModule: DATABASE_URL
      ? PostgresStorageModule.forRoot(DATABASE_URL)
      : MemoryStorageModule.forRoot(DEV_DATA_FILE),
    extraModules: [DevRoutesModule],
  });
  await seedLogins(app);
  const port = await startListening(app);

  const storage = DATABASE_URL
    ? "PostgreSQL at DATABASE_URL"
    : `in-memory stand-in, saved to ${path.relative(".", DEV_DATA_FILE)} (DATABASE_URL is not set)`;
  console.log(`\nAPI      http://localhost:${port}\nInbox    ${inbox.webUrl}\nStorage  ${storage}`);
  console.log("\nTest logins:");
  for (const { email, password, note } of readLogins()) {
    console.log(`  ${email.padEnd(26)}${password.padEnd(20)}${note}`);
  }
  process.send?.(port);

  // "disconnect" fires when the launcher is killed, which would otherwise leave the ports bound.
  await new Promise((resolve) => {
    for (const event of ["SIGINT", "SIGTERM", "SIGHUP", "disconnect"]) process.on(event, resolve);
  });
  // A request under an injected timeout never ends by itself.
  app.getHttpServer().closeAllConnections();
  await app.close();
  await inbox.stop();
  process.exit(0);
});
