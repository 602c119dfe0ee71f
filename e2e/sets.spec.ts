import { listPathLessons, seedHistory } from "./support/api.ts";
import {
  expectAccessible,
  getButton,
  getHeading,
  launchApp,
  waitForDoubleTapWindow,
} from "./support/app.ts";
import { expect, test } from "./support/fixtures.ts";
import { getCurrentCard, startSession } from "./support/study.ts";

test("a level opens from Stats, and its tiles open kanji pages", async ({ page, account }) => {
  await seedHistory(account, [...listPathLessons(2), { kanjiId: "山", kind: "known" }]);
  await launchApp(page, account, "/stats");
  await getButton(page, "N5: 3 of 103 kanji, 1 known, 2 learning").click();
  await expect(getButton(page, "一, one, New")).toBeVisible();
  await expectAccessible(page);
  await getButton(page, "木, tree, Learning").click();
  await expect(getHeading(page, "tree")).toBeVisible();
  await expect(page.getByRole("tab", { name: "Stats", selected: true })).toBeVisible();
});

test("a locked level offers the upgrade", async ({ page, account }) => {
  await launchApp(page, account, "/levels/N1");
  await getButton(page, "Upgrade").click();
  await expect(page).toHaveURL("/upgrade");
});

test("Practise asks only about the set", async ({ page, account }) => {
  await seedHistory(account, listPathLessons(10, 3));
  await launchApp(page, account, "/lists/new?kanji=休山");
  await getButton(page, "Practise").click();
  await startSession(page, "Meanings");
  expect(await getCurrentCard(page)).toEqual({ kind: "recall", kanjiId: "休" });
  await expect(page.getByText("1 of 1", { exact: true })).toBeVisible();
});

test("Learn next on an unsaved set shows on Study, and can be cancelled", async ({
  page,
  account,
}) => {
  await launchApp(page, account, "/lists/new?kanji=山川");
  await getButton(page, "Learn next").click();
  await page.goto("/");
  await expect(getButton(page, "Next: 山, mountain")).toBeVisible();

  await getButton(page, /Learning next/).click();
  await getButton(page, "Cancel Learn next").click();
  await getButton(page, "Back").click();
  await expect(getButton(page, "Next: 木, tree")).toBeVisible();
});

test("saving an unsaved set keeps its Learn next choice", async ({ page, account }) => {
  await launchApp(page, account, "/lists/new?kanji=山川");
  await getButton(page, "Learn next").click();
  await page.getByLabel("List name").fill("Nature");
  await getButton(page, "Save list").click();
  await expect(getHeading(page, "Nature")).toBeVisible();
  await expect(getButton(page, "Cancel Learn next")).toBeVisible();
});

test("a list is made, edited and deleted", async ({ page, account }) => {
  await launchApp(page, account);

  await test.step("it needs a name", async () => {
    await getButton(page, "Make a list").click();
    await page.getByLabel("Kanji to add").fill("山, 川, 雨");
    await getButton(page, "Save list").click();
    await expect(page.getByText("Give your list a name.")).toBeVisible();
    await page.getByLabel("List name").fill("Chapter 7");
    await getButton(page, "Save list").click();
    await expect(getHeading(page, "Chapter 7")).toBeVisible();
  });

  await test.step("editing renames, removes and adds", async () => {
    await getButton(page, "Edit list").click();
    await page.getByLabel("List name").fill("Chapter 8");
    await page.getByRole("checkbox", { name: "川" }).uncheck();
    await page.getByLabel("Kanji to add").fill("天");
    await getButton(page, "Save list").click();
    await expect(getHeading(page, "Chapter 8")).toBeVisible();
    await expect(getButton(page, /, New$/)).toHaveText(["山", "雨", "天"]);
  });

  await getButton(page, "Delete list").click();
  await getButton(page, "Delete").click();
  await expect(getButton(page, "Make a list")).toBeVisible();
});

test("a kanji's page adds it to a new list", async ({ page, account }) => {
  await launchApp(page, account, "/kanji/休");
  await getButton(page, "Add to a list").click();
  await page.getByLabel("List name").fill("Verbs");
  await waitForDoubleTapWindow(page);
  await getButton(page, "Save list").click();
  await expect(page.getByRole("checkbox", { name: "Verbs" })).toBeChecked();
  await getButton(page, "Close").click();
  await expect(page.getByText("In Verbs")).toBeVisible();
});

test("repeated lapses show on Study and on the kanji's page", async ({ page, account }) => {
  const lapses = [4, 3, 2].map((daysAgo) => ({
    kanjiId: "木",
    kind: "recall",
    result: "fail",
    daysAgo,
  }));
  await seedHistory(account, [...listPathLessons(3, 5), ...lapses]);
  await launchApp(page, account);
  await getButton(page, /^Tricky kanji/).click();
  await getButton(page, /, Learning$/).click();
  await expect(page.getByText("Its meaning has slipped 3 times.")).toBeVisible();
});

test("a goal gives the session size that meets it", async ({ page, account }) => {
  await page.clock.install({ time: "2026-03-01T12:00:00Z" });
  await launchApp(page, account);
  await getButton(page, /^N5:/).click();
  await getButton(page, "Set a goal").click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.getByLabel("Finish by").fill("2026-03-03");
  await expect(page.getByText("No session size covers them all by 3 March")).toBeVisible();

  await page.getByLabel("Finish by").fill("2026-04-01");
  const advice = await page.getByText("would make it by 1 April").innerText();
  await expectAccessible(page);
  await page.getByRole("switch").check();
  await getButton(page, "Save goal").click();
  await expect(getButton(page, "Change goal")).toBeVisible();
  await expect(page.getByText("You’re on track for 1 April.")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(page.getByText(`${parseInt(advice)} items`, { exact: true })).toBeVisible();
});
