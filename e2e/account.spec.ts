import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { callApi, downloadReviews, listPathLessons, seedHistory } from "./support/api.ts";
import {
  expectAccessible,
  getButton,
  getHeading,
  launchApp,
  openTab,
  signIn,
  submitSignIn,
  waitForDoubleTapWindow,
} from "./support/app.ts";
import { expect, test } from "./support/fixtures.ts";
import { readMailedCode } from "./support/mail.ts";
import { getTile } from "./support/study.ts";

const NEW_PASSWORD = "plum rain lantern";

function getField(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

async function submitSignUp(page: Page, email: string, password = NEW_PASSWORD) {
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await getButton(page, "Create account").click();
}

/** A complete code submits itself. */
function submitCode(page: Page, code: string) {
  return getField(page, "6-digit code").fill(code);
}

/** Waits for the response, because the server stores a code only after mailing it. */
async function resendCode(page: Page) {
  const response = page.waitForResponse("**/auth/signup");
  await getButton(page, "Send a new code").press("Enter");
  await response;
  await expect(getField(page, "6-digit code")).toBeFocused();
  await expect(getField(page, "6-digit code")).toBeEmpty();
}

test("a new learner creates an account with a mailed code", async ({ page, context }) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto("/");
  await expect(getHeading(page, "Sumizora")).toBeVisible();

  await test.step("offline, Welcome asks for a connection", async () => {
    // An icon whose font fails to load logs an error.
    await page.waitForFunction(() =>
      [...document.fonts].some(
        ({ family, status }) => family === "ionicons" && status === "loaded",
      ),
    );
    await context.setOffline(true);
    await expect(page.getByText("Connect to create your account.")).toBeVisible();
    await context.setOffline(false);
  });

  await test.step("a common password is refused beside its field", async () => {
    await submitSignUp(page, email, "password123");
    await expect(getField(page, "Password")).toHaveAttribute("aria-invalid", "true");
    await expectAccessible(page);
  });

  await test.step("a wrong code is refused", async () => {
    await waitForDoubleTapWindow(page);
    await submitSignUp(page, ` ${email.toUpperCase()} `);
    const code = await readMailedCode(email);
    await submitCode(page, code === "000000" ? "111111" : "000000");
    await expect(getField(page, "6-digit code")).toHaveAttribute("aria-invalid", "true");
    await expectAccessible(page);
  });

  await test.step("a resent code, typed with a space, opens Study", async () => {
    await resendCode(page);
    const code = await readMailedCode(email, 2);
    await submitCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
    await expect(getHeading(page, "Study")).toBeVisible();
  });
});

test.describe("the code screen", () => {
  let email: string;

  test.beforeEach(async ({ page }) => {
    email = `${randomUUID()}@example.com`;
    await page.goto("/");
    await submitSignUp(page, email);
    await expect(getHeading(page, "Check your email")).toBeVisible();
  });

  test("sends and takes a new code after a relaunch", async ({ page }) => {
    await page.goto("/");
    await getButton(page, "Enter the code we sent you").click();
    await resendCode(page);
    await submitCode(page, await readMailedCode(email, 2));
    await expect(getField(page, "Password")).toBeFocused();
    await getField(page, "Password").fill(NEW_PASSWORD);
    await page.keyboard.press("Enter");
    await expect(getHeading(page, "Study")).toBeVisible();
  });

  test("keeps its input at Shift+Enter", async ({ page }) => {
    await getField(page, "6-digit code").fill("123");
    await page.keyboard.press("Shift+Enter");
    await waitForDoubleTapWindow(page);
    await expect(getField(page, "6-digit code")).toHaveValue("123");
  });

  test("accepts a retry after a lost response", async ({ page }) => {
    await page.route("**/auth/confirm", (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await submitCode(page, await readMailedCode(email));
    await expect(page.getByRole("alert")).toContainText("Connect to create your account.");
    await getButton(page, "Start learning").press("Enter");
    await expect(getHeading(page, "Study")).toBeVisible();
  });
});

test("sign-in works while the device wrongly reports being offline", async ({ page, account }) => {
  await page.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false }));
  await page.goto("/");
  await expect(page.getByText("Connect to create your account.")).toBeVisible();
  await submitSignIn(page, account);
  await expect(getHeading(page, "Study")).toBeVisible();
});

test("a refused token leads to Sign in, with the address filled in", async ({ page, account }) => {
  await launchApp(page, account);
  await callApi("/auth/signout", account.token, {});
  await page.reload();
  await expect(getButton(page, "Sign in")).toBeVisible();
  await expect(getField(page, "Email")).toHaveValue(account.email);
});

test.describe("the copy of an account that the server has lost", () => {
  let email: string;

  async function downloadNewAccountReviews() {
    return downloadReviews(
      await callApi("/auth/signin", undefined, { email, password: NEW_PASSWORD }),
    );
  }

  // As after a restore, the server knows neither the device's token nor its address.
  test.beforeEach(async ({ page, account }) => {
    email = `${randomUUID()}@example.com`;
    await seedHistory(account, listPathLessons(3), Date.parse("2026-05-04T12:00:00Z"));
    await launchApp(page, { ...account, email });
    await callApi("/auth/signout", account.token, {});
    await page.reload();
    await page.getByRole("tab", { name: "Create account" }).click();
    await submitSignUp(page, email);
    await submitCode(page, await readMailedCode(email));
    await expect(page.getByText("4 May 2026")).toBeVisible();
  });

  test("is uploaded once the learner accepts it", async ({ page }) => {
    await expectAccessible(page);
    expect(await downloadNewAccountReviews()).toEqual([]);
    await getButton(page, "Bring it in").click();
    await expect(getHeading(page, "Study")).toBeVisible();
    await expect.poll(downloadNewAccountReviews).toHaveLength(3);
  });

  test("is erased once the learner declines it", async ({ page }) => {
    await getButton(page, "Erase it").press("Enter");
    await getButton(page, "Erase").press("Enter");
    await openTab(page, "Stats");
    await expect(getTile(page, "Reviews: 0")).toBeVisible();
  });
});

test("a failed deletion can be tried again", async ({ page, account }) => {
  await launchApp(page, account, "/delete-account");
  await page.route("**/account/delete", (route) => route.abort(), { times: 1 });
  await getField(page, "Type DELETE to confirm").fill("DELETE");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("alert")).toContainText("Connect to delete your account.");
  await getButton(page, "Delete my account").click();
  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
});

test("a forgotten password is reset with a mailed code", async ({ page, account }) => {
  await page.goto("/");
  await page.getByRole("tab", { name: "Sign in" }).click();
  await getField(page, "Email").fill(account.email);
  await getButton(page, "Forgot your password?").click();
  await expect(getHeading(page, "Reset your password")).toBeVisible();
  await expectAccessible(page);

  await getButton(page, "Send code").click();
  await getField(page, "6-digit code").fill(await readMailedCode(account.email));
  await getField(page, "New password").fill(NEW_PASSWORD);
  await getButton(page, "Save and sign in").click();
  await expect(getHeading(page, "Study")).toBeVisible();

  await openTab(page, "Profile");
  await getButton(page, "Sign out").click();
  await page.waitForURL("/welcome");
  await signIn(page, { email: account.email, password: NEW_PASSWORD });
});

test("a browser that blocks site data is told so at sign-in", async ({ page, account }) => {
  await page.addInitScript(() => {
    Object.defineProperty(window, "localStorage", {
      get() {
        throw new DOMException("Access is denied", "SecurityError");
      },
    });
  });
  await page.goto("/");
  await submitSignIn(page, account);
  await expect(page.getByRole("alert")).toContainText("blocks this site’s data");
});

test("acceptance 11: a deleted account is signed out and cannot sign in", async ({
  page,
  account,
}) => {
  await seedHistory(account, listPathLessons(3));
  await signIn(page, account);
  await openTab(page, "Profile");
  await getButton(page, "Delete account").click();

  await getField(page, "Type DELETE to confirm").fill("DELET");
  await expect(getButton(page, "Delete my account")).toBeDisabled();
  await getField(page, "Type DELETE to confirm").fill("DELETE");
  await expectAccessible(page);
  await getButton(page, "Delete my account").click();

  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
  await expect(page.getByText("Your account has been deleted.")).toBeHidden();
  // Only the random id of the active tab remains.
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([
    "sumizora.tabs\\active-id",
  ]);
  await expect(callApi("/reviews", account.token)).rejects.toThrow("account_deleted");

  await page.getByRole("tab", { name: "Sign in" }).click();
  await getField(page, "Email").fill(account.email);
  await getField(page, "Password").fill(account.password);
  await page.keyboard.press("Enter");
  await expect(page.getByRole("alert")).toContainText("No account matches");

  await test.step("signing up again starts from nothing", async () => {
    await page.getByRole("tab", { name: "Create account" }).click();
    await submitSignUp(page, account.email);
    await submitCode(page, await readMailedCode(account.email));
    await openTab(page, "Stats");
    await expect(getTile(page, "Reviews: 0")).toBeVisible();
  });
});
