import { downloadReviews, grantSubscription, seedHistory } from "./support/api.ts";
import { expectAccessible, getButton, getHeading, launchApp } from "./support/app.ts";
import { expect, test } from "./support/fixtures.ts";
import { getTile } from "./support/study.ts";

async function listUploads(account) {
  return (await downloadReviews(account)).map(({ kind, kanjiId }) => `${kind} ${kanjiId}`).sort();
}

test("only the ticked kanji of a paste are marked", async ({ page, account }) => {
  await launchApp(page, account);
  await getButton(page, /^I already know some kanji/).click();
  await page.getByLabel("Text with kanji you know").fill("山で休みます。");
  await page.getByRole("checkbox", { name: "山" }).uncheck();
  await expectAccessible(page);

  await getButton(page, "Mark 1 as known").click();
  await expect(getTile(page, "Today: 0 XP")).toBeVisible();
  await expect.poll(() => listUploads(account)).toEqual(["known 休"]);
});

test("an Anki export is read without its example words", async ({ page, account }) => {
  await launchApp(page, account, "/known");
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose a file").click();
  await (await fileChooser).setFiles("core/test/import/fixtures/anki-kanji-notes.txt");
  await expect(getHeading(page, "3 of 3 selected")).toBeVisible();
});

test("marking a level by mistake can be undone at once", async ({ page, account }) => {
  await launchApp(page, account, "/known");
  await page.getByRole("checkbox", { name: /^N5/ }).check();
  await getButton(page, "Mark 103 as known").click();
  await expect(getButton(page, /^N4: 0 of/)).toBeVisible();
  await getButton(page, "Undo").click();
  await expect(getButton(page, /^N5: 0 of 103/)).toBeVisible();
  await expect(getButton(page, "Next: 木, tree")).toBeVisible();
});

test("old marks, parts included, can be undone later", async ({ page, account }) => {
  await seedHistory(
    account,
    [..."亻木休"].map((kanjiId) => ({ kanjiId, kind: "known", daysAgo: 30 })),
  );
  await launchApp(page, account, "/profile");
  await getButton(page, /already know/).click();
  await getButton(page, /^Marked as known/).click();
  await getButton(page, "Select").click();
  await getButton(page, "Select all").click();
  await page.getByRole("checkbox", { name: "休" }).uncheck();
  await getButton(page, "Unmark 2").click();
  await page.getByRole("dialog").getByRole("button", { name: "Unmark" }).click();
  await expect(getButton(page, /, Known$/)).toHaveText("休");
  await expect
    .poll(() => listUploads(account))
    .toEqual(expect.arrayContaining(["unmark 亻", "unmark 木"]));
});

test("a locked kanji stays locked, and is known after subscribing", async ({ page, account }) => {
  await launchApp(page, account, "/known");
  await page.getByLabel("Text with kanji you know").fill("鬱");
  await getButton(page, "Mark 1 as known").click();
  await page.goto("/marked");
  await expect(getButton(page, /^鬱, .*, Locked$/)).toBeVisible();

  await grantSubscription(account);
  await page.reload();
  await expect(getButton(page, /^鬱, .*, Known$/)).toBeVisible();
});

test("every level can be marked at once", async ({ page, account }) => {
  await grantSubscription(account);
  await launchApp(page, account, "/known");
  for (const level of [5, 4, 3, 2, 1]) {
    await page.getByRole("checkbox", { name: new RegExp(`^N${level}`) }).check();
  }
  await getButton(page, "Mark 2,136 as known").click();
  await expect(page.getByText("2,136 kanji marked as known")).toBeVisible();
});

test("ticked levels and unticked kanji return after a reload", async ({ page, account }) => {
  await launchApp(page, account, "/known");
  await page.getByRole("checkbox", { name: /^N5/ }).click();
  await page.getByRole("checkbox", { name: /^木/ }).click();
  await expect(getButton(page, "Mark 102 as known")).toBeVisible();
  await page.reload();
  await expect(getButton(page, "Mark 102 as known")).toBeVisible();
});
