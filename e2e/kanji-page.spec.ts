import { callApi } from "./support/api.ts";
import { expectAccessible, getButton, getHeading, launchApp, openTab } from "./support/app.ts";
import { expect, test } from "./support/fixtures.ts";
import { getCurrentCard, startSession } from "./support/study.ts";

test.beforeEach(({ page, account }) => launchApp(page, account));

test("acceptance 6: a free learner sees an N1 kanji locked and cannot study it", async ({
  page,
}) => {
  await openTab(page, "Search");
  await page.getByRole("searchbox").fill("鬱");
  await getButton(page, /^鬱, .*N1, locked/).click();

  await expect(getHeading(page, "This kanji is locked")).toBeVisible();
  await expect(getButton(page, "Upgrade")).toBeVisible();
  await expect(getButton(page, /Learn this next|Practise writing|Write your own/)).toHaveCount(0);
  await expect(getHeading(page, /Story|Readings|Stroke order/)).toHaveCount(0);
  await expectAccessible(page);

  for (const path of ["/kanji/欝", "/story/鬱"]) {
    await page.goto(path);
    await expect(getHeading(page, "This kanji is locked")).toBeVisible();
  }
});

test("a kanji's page opens by URL and links onwards", async ({ page }) => {
  await page.goto("/kanji/休");
  await expect(getHeading(page, "rest")).toBeVisible();
  await expect(page.getByText("キュウ", { exact: true })).toBeVisible();

  await test.step("the strokes can be stepped through", async () => {
    await getButton(page, "Next stroke").click();
    await getButton(page, "Next stroke").click();
    await expect(page.getByText("Stroke 2 of 6")).toBeVisible();
    await expect(page.getByRole("img", { name: "休" }).locator("text")).toHaveText(["1", "2"]);
    await expectAccessible(page);
  });

  await test.step("a part leads to the kanji that use it", async () => {
    await getButton(page, "Part: tree").click();
    await expect(getHeading(page, "Used in")).toBeVisible();
    await getButton(page, /^休,/).first().click();
    await expect(getHeading(page, "rest")).toBeVisible();
  });

  await test.step("the star opens in the constellation", async () => {
    await getButton(page, "Show in the constellation").click();
    await expect(getHeading(page, "Constellation")).toBeVisible();
    await expect(getButton(page, /^休/).first()).toBeInViewport();
  });

  await test.step("an unknown character leads to Search", async () => {
    await page.goto("/kanji/薔");
    await getButton(page, "Search for a kanji").click();
    await expect(page.getByRole("searchbox")).toBeVisible();
  });
});

test("a kanji's readings come with words and a sound part", async ({ page }) => {
  await page.goto("/kanji/時");
  await expect(page.getByText("寺 gives the sound ジ, as in 持 侍")).toBeVisible();

  await test.step("the part's page lists its sound family and the exceptions", async () => {
    await getButton(page, "Part: temple").click();
    await expect(getHeading(page, "Sound family")).toBeVisible();
    await expect(getHeading(page, /^Exceptions/)).toBeVisible();
    await expect(getButton(page, /^待,/)).toHaveCount(1);
    await expectAccessible(page);
  });

  await test.step("rarer readings wait behind a button", async () => {
    await page.goto("/kanji/午");
    await expect(page.getByText("ゴ", { exact: true })).toBeVisible();
    await expect(page.getByText("うま")).toHaveCount(0);
    await getButton(page, "More readings").click();
    await expect(page.getByText("These readings are rarer.")).toBeVisible();
    await expect(page.getByText("うま")).toBeVisible();
  });
});

test("an own story is never lost, replaces ours in a lesson, syncs and can be reset", async ({
  page,
  context,
  account,
}) => {
  const story = "Three <b>candles</b> on my 山-shaped cake.";
  const storyBox = page.getByRole("textbox", { name: "Your story" });
  const downloadStories = async () => (await callApi("/stories?after=0", account.token)).stories;
  await openTab(page, "Search");
  await page.getByRole("searchbox").fill("山");
  await getButton(page, /^山,/).click();

  await test.step("closing asks first", async () => {
    await getButton(page, "Write your own").click();
    await storyBox.fill(story);
    await getButton(page, "Close").click();
    await getButton(page, "Keep writing").click();
    await expect(storyBox).toHaveValue(story);
    await expectAccessible(page);
  });

  await test.step("it is saved offline and uploaded later", async () => {
    await context.setOffline(true);
    await getButton(page, "Save").click();
    await expect(getButton(page, "Edit")).toBeVisible();
    await context.setOffline(false);
    await expect.poll(downloadStories).toMatchObject([{ kanjiId: "山", value: story }]);
  });

  await test.step("Learn this next opens the session with it", async () => {
    await getButton(page, "Learn this next").click();
    await openTab(page, "Study");
    await startSession(page);
    expect(await getCurrentCard(page)).toEqual({ kind: "lesson", kanjiId: "山" });
    await expect(page.getByText(story).filter({ visible: true })).toBeVisible();
  });

  await test.step("a draft survives a reload", async () => {
    await page.goto("/story/山");
    await storyBox.fill("Half a thought");
    await page.reload();
    await expect(storyBox).toHaveValue("Half a thought");
  });

  await test.step("it can be reset", async () => {
    await getButton(page, "Use our story again").click();
    await getButton(page, "Delete my story").click();
    await expect.poll(downloadStories).toMatchObject([{ kanjiId: "山", value: null }]);
  });
});

test("an edit that was typed and deleted does not hide another device's story", async ({
  page,
  account,
}) => {
  const storyBox = page.getByRole("textbox", { name: "Your story" });
  await page.goto("/story/山");
  await storyBox.fill("A");
  await storyBox.clear();

  const edit = { kanjiId: "山", value: "Three peaks.", editedAt: Date.now() };
  await callApi("/stories/batch", account.token, [edit]);
  await page.reload();
  await expect(storyBox).toHaveValue(edit.value);
});
