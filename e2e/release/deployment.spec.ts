import { execSync, spawn } from "node:child_process";
import { once } from "node:events";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { startInbox } from "../../dev/server/inbox.ts";
import { ROOT_DIRECTORY } from "../../scripts/content/files.ts";
import { createTemporaryDatabase } from "../../server/test/support/temporary-database.ts";
import { getButton, getHeading } from "../support/app.ts";
import { PORTS } from "../support/environment.ts";
import { expect, test } from "../support/fixtures.ts";
import { readMailedCode } from "../support/mail.ts";
import { finishSession, startSession } from "../support/study.ts";

let directory, database, inbox, server, settings;

test.beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), "sumizora-release-"));
  await cp(path.join(ROOT_DIRECTORY, "dist"), directory, { recursive: true });
  execSync("npm ci --prefer-offline --no-audit --no-fund --loglevel error", { cwd: directory });

  database = await createTemporaryDatabase();
  inbox = await startInbox({ smtp: PORTS.smtp, web: PORTS.inbox });
  settings = {
    PATH: process.env.PATH,
    DATABASE_URL: database.url,
    SMTP_URL: inbox.smtpUrl,
    SMTP_FROM: "hello@sumizora.test",
    HOST: "127.0.0.1",
    PORT: String(PORTS.app),
  };
  server = spawn("node", ["server.mjs"], {
    cwd: directory,
    env: settings,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const [firstOutput] = await Promise.race([once(server.stdout, "data"), once(server, "exit")]);
  expect(String(firstOutput)).toContain("listening");
});

test.afterAll(async () => {
  if (server.kill()) await once(server, "exit");
  await Promise.all([database.drop(), inbox.stop(), rm(directory, { recursive: true })]);
});

async function signUp(page, email) {
  await page.goto("/");
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill("plum rain lantern");
  await getButton(page, "Create account").click();
  await page.getByLabel("6-digit code").fill(await readMailedCode(email));
  await page.keyboard.press("Enter");
  await expect(getHeading(page, "Study")).toBeVisible();
}

test("a new learner signs up and studies, and the reviews reach PostgreSQL", async ({ page }) => {
  await signUp(page, "learner@example.com");
  await startSession(page);
  await finishSession(page);
  // Each of the 15 items has a lesson and a recall card in a quick check.
  await expect.poll(() => database.query("SELECT id FROM reviews")).toHaveLength(30);
});

test("without a vendor the Paywall says so, and honours an operator's grant", async ({ page }) => {
  await signUp(page, "guest@example.com");
  await page.goto("/upgrade");
  await expect(getHeading(page, "Subscriptions aren’t on sale in this version")).toBeVisible();

  execSync("node entitlement.mjs grant guest@example.com --plan yearly", {
    cwd: directory,
    env: settings,
  });
  await getButton(page, "Check again").click();
  await expect(getHeading(page, "The whole sky is yours")).toBeVisible();
});

for (const title of ["Privacy", "Terms"]) {
  test(`the release serves the ${title} page`, async ({ page }) => {
    await page.goto(`/${title.toLowerCase()}`);
    await expect(page.getByRole("heading", { level: 1 })).toContainText(title);
  });
}
