import { callApi } from "./support/api.ts";
import { expectAccessible, getButton, getHeading, launchApp, openTab } from "./support/app.ts";
import { IS_DEV_TARGET } from "./support/environment.ts";
import { expect } from "./support/fixtures.ts";
import { test } from "./support/sentry-listener.ts";
import { answerCard, startSession } from "./support/study.ts";

test("Sentry receives errors with the user id and version, and no address", async ({
  page,
  account,
  envelopes,
  expectConsoleError,
}) => {
  test.skip(IS_DEV_TARGET, "Only the test export has a DSN.");
  const listEvents = () =>
    envelopes
      .filter((envelope) => envelope.includes(account.id))
      .map((envelope) => JSON.parse(envelope.split("\n")[2]));

  await launchApp(page, account);
  await startSession(page);
  await callApi("/dev/faults", account.token, { fault: "500" });
  await answerCard(page);
  await expect.poll(listEvents).toHaveLength(1);
  await page.evaluate((email) => {
    console.log(email);
    history.replaceState(null, "", `?email=${email}`);
    setTimeout(() => {
      throw new Error(`No profile for ${email}`);
    });
  }, account.email);
  await expect.poll(listEvents).toHaveLength(2);

  expect(listEvents().map(({ exception }) => exception.values[0].value)).toEqual([
    "POST /reviews/batch failed with code internal_error",
    "No profile for [email]",
  ]);
  for (const { user, release } of listEvents()) {
    expect(user).toEqual({ id: account.id });
    expect(release).toMatch(/^sumizora@\d+\.\d+\.\d+$/);
  }
  expect(envelopes.join()).not.toContain(account.email);
  await expectConsoleError("No profile");
});

test("a screen that throws offers a way back", async ({ page, account, expectConsoleError }) => {
  await launchApp(page, account);
  await openTab(page, "Profile");
  // Every text is matched against a pattern for Japanese, so this makes one screen's render throw.
  await page.evaluate(() => {
    const originalTest = RegExp.prototype.test;
    // eslint-disable-next-line no-extend-native
    RegExp.prototype.test = function (text) {
      if (text === "Delete my account") throw new Error("Injected render failure");
      return originalTest.call(this, text);
    };
  });
  await getButton(page, "Delete account").click();
  await expect(getHeading(page, "Something went wrong")).toBeVisible();
  await expectAccessible(page);

  await getButton(page, "Go to the start").click();
  await expect(getHeading(page, "Study")).toBeVisible();
  await openTab(page, "Profile");
  await expect(getHeading(page, "Profile")).toBeVisible();
  await expectConsoleError("Injected render failure");
});
