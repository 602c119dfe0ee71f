import { callApi, grantSubscription } from "./support/api.ts";
import {
  expectAccessible,
  getButton,
  getHeading,
  launchApp,
  openTab,
  waitForDoubleTapWindow,
} from "./support/app.ts";
import { expect, test } from "./support/fixtures.ts";

async function completeCheckout(page, outcome) {
  await getButton(page, "Continue to checkout").click();
  await waitForDoubleTapWindow(page);
  await getButton(page, outcome).click();
}

test("acceptance 7: the test checkout unlocks paid kanji and insights", async ({
  page,
  account,
}) => {
  await launchApp(page, account, "/kanji/鬱");
  await getButton(page, "Upgrade").click();
  await page.getByRole("radio", { name: /Monthly/ }).click();
  await expectAccessible(page);
  await completeCheckout(page, "Succeed");

  await expect(getHeading(page, "The whole sky is yours")).toBeVisible();
  expect(await callApi("/entitlement", account.token)).toMatchObject({
    status: "active",
    plan: "monthly",
  });
  await getButton(page, "Continue").click();
  await expect(getButton(page, "Practise writing")).toBeVisible();
  await openTab(page, "Stats");
  await expect(getHeading(page, "Recall rate by level")).toBeVisible();
});

for (const outcome of ["Fail", "Cancel"]) {
  test(`the checkout outcome "${outcome}" leaves the entitlement unchanged`, async ({
    page,
    account,
  }) => {
    await launchApp(page, account);
    await openTab(page, "Stats");
    await getButton(page, "Upgrade").click();
    await completeCheckout(page, outcome);

    await expect(page.getByText("Payment not completed", { exact: true })).toBeVisible();
    expect(await callApi("/entitlement", account.token)).toMatchObject({ status: "none" });
  });
}

test("a cancelled checkout does not wait for a hanging server", async ({ page, account }) => {
  await launchApp(page, account, "/upgrade");
  await page.route("**/entitlement", () => {});
  await completeCheckout(page, "Cancel");
  await expect(page.getByText("We couldn’t check with our server.")).toBeVisible();
  await expect(getButton(page, "Continue to checkout")).toBeEnabled();
});

test("the checkout opens while the device seems offline", async ({ page, context, account }) => {
  await launchApp(page, account, "/upgrade");
  await context.setOffline(true);
  await expect(page.getByText("You seem to be offline.")).toBeVisible();
  await getButton(page, "Continue to checkout").click();
  await expect(getButton(page, "Succeed")).toBeVisible();
});

test("Profile and Delete account follow a cancellation", async ({ page, account }) => {
  await grantSubscription(account);
  await launchApp(page, account, "/profile");
  await expect(page.getByText(/^Renews /)).toBeVisible();
  await getButton(page, "Manage subscription").click();
  await getButton(page, "Cancel at the end of the period").press("Enter");
  await expect(page.getByText(/^Cancelled. Yours until /)).toBeVisible();
  await getButton(page, "Delete account").press("Enter");
  await expect(page.getByText("It won’t renew")).toBeVisible();
});

test("a subscriber who is offline for over a week is asked to connect, not to pay", async ({
  page,
  context,
  account,
}) => {
  await grantSubscription(account);
  await page.clock.install();
  await launchApp(page, account);
  await openTab(page, "Stats");
  await expect(getHeading(page, "Recall rate by level")).toBeVisible();

  await context.setOffline(true);
  await page.clock.fastForward(8 * 86_400_000);
  await expect(getHeading(page, "Connect to confirm your subscription")).toBeVisible();
  await expect(getButton(page, "Upgrade")).toBeHidden();

  await context.setOffline(false);
  await expect(getHeading(page, "Recall rate by level")).toBeVisible();
});
