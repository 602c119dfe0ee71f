import { getButton, launchApp } from "./support/app.ts";
import { expect, test } from "./support/fixtures.ts";

test("the web offers no daily reminder", async ({ page, account }) => {
  await launchApp(page, account, "/profile");
  await expect(getButton(page, "Delete account")).toBeVisible();
  await expect(page.getByText("Daily reminder")).toHaveCount(0);
});
