import type { Page } from "@playwright/test";

import { expectAccessible, getButton, getHeading, launchApp, openTab } from "./support/app.ts";
import { expect, test } from "./support/fixtures.ts";
import { drawStrokes, getStrokePoints } from "./support/strokes.ts";

const getSearchBox = (page: Page) => page.getByRole("searchbox", { name: "Search kanji" });
const getResults = (page: Page) => page.getByRole("group", { name: "Results" });
const getResult = (page: Page, id: string) =>
  getResults(page).getByRole("button", { name: new RegExp(`^${id},`) });
/** Separates the kanji, so that they are not read as words. */
const listKanji = (text: string) => [...text].join("、");

test.beforeEach(async ({ page, account }) => {
  await launchApp(page, account);
  await openTab(page, "Search");
});

test("a typed query finds kanji and says why they matched", async ({ page, context }) => {
  const searchBox = getSearchBox(page);

  await test.step("results follow each key", async () => {
    await searchBox.pressSequentially("miz");
    await expect(getResult(page, "水")).toContainText("reads みず");
    await searchBox.fill("woman child");
    await expect(getResult(page, "好")).toContainText("has 女 woman + 子 child");
    await expectAccessible(page);
  });

  await test.step("an input method's composition continues", async () => {
    await getButton(page, "Clear search").click();
    const client = await context.newCDPSession(page);
    for (const text of ["や", "やｍ", "やま"]) {
      await client.send("Input.imeSetComposition", {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      });
      await expect(searchBox).toHaveValue(text);
    }
    await expect(getResult(page, "山")).toBeVisible();
  });

  await test.step("a long list scrolls to its end, and a new query starts at the top", async () => {
    await searchBox.fill(listKanji("一二三四五六七八九十百千万円年月火水木金土曜春夏秋冬東西南北"));
    await getResult(page, "六").hover();
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(getResult(page, "北")).toBeInViewport({ timeout: 300 });
    }).toPass();
    await searchBox.fill("sun");
    await expect(getResult(page, "日")).toBeInViewport();
    await expect(searchBox).toBeFocused();
  });

  await test.step("a new query also starts at the top after a list of one page", async () => {
    await searchBox.fill(listKanji("一二三四五六七八九十百千万"));
    await getResult(page, "万").scrollIntoViewIfNeeded();
    await expect(getResult(page, "一")).not.toBeInViewport();
    await searchBox.fill(listKanji("円年月火水木金土曜春夏秋冬"));
    await expect(getResult(page, "円")).toBeInViewport();
  });

  await test.step("a tall window fills without scrolling", async () => {
    await page.setViewportSize({ width: 800, height: 1600 });
    await searchBox.fill(listKanji("一二三四五六七八九十百千万円年月"));
    await expect(getResult(page, "月")).toBeInViewport();
  });

  await test.step("no match and too much text each get a message", async () => {
    await searchBox.fill(".*");
    await expect(getHeading(page, "No kanji match")).toBeVisible();
    await searchBox.fill("水".repeat(2001));
    await expect(page.getByText("Search up to 2,000 characters at a time.")).toBeVisible();
  });
});

test("a pasted kanji opens, and is then listed as recent", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.evaluate(() => navigator.clipboard.writeText("學校"));
  await getButton(page, "Paste").click();
  await getResult(page, "学").click();
  await expect(getButton(page, "Practise writing")).toBeVisible();

  await getButton(page, "Back").click();
  await expect(getSearchBox(page)).toHaveValue("學校");
  await getButton(page, "Clear search").click();
  await expect(getButton(page, /^学,/)).toBeVisible();
  await getButton(page, "Clear").click();
  await expect(getHeading(page, "Recent")).toBeHidden();
});

test("a pasted sentence has furigana, and each of its words opens a sheet", async ({ page }) => {
  await getSearchBox(page).fill("明日の試験は難しくなかった");
  await expect(
    page.getByRole("img", { name: /あしたのしけんはむずかしくなかった$/ }),
  ).toBeVisible();
  await expectAccessible(page);

  await getButton(page, /^Word 難しい, むずかしい, .* · negative, past$/).click();
  await expect(page.getByRole("dialog").getByRole("button", { name: /^難,/ })).toBeVisible();
  await expectAccessible(page);
});

test("Parts and Draw find a kanji without typing", async ({ page }) => {
  const getPart = (id: string) =>
    page
      .getByRole("group", { name: "Parts by stroke count" })
      .getByRole("button", { name: new RegExp(`^${id},`) });

  await test.step("the picker narrows the results and dims the other parts", async () => {
    await page.getByRole("tab", { name: "Parts" }).click();
    await getPart("亻").click();
    await getPart("二").press("Space");
    await expect(getResult(page, "仁")).toBeInViewport();
    await expect(getPart("刂")).toBeDisabled();
    await expectAccessible(page);
    await getButton(page, "Clear parts").click();
    await expect(getPart("刂")).toBeEnabled();
  });

  await test.step("a part can be picked twice, and its chip removes one pick", async () => {
    await getPart("人").click();
    await getPart("人").click();
    await expect(getResults(page).getByRole("button").first()).toHaveAccessibleName(/^从,/);
    await getButton(page, /^Remove /)
      .first()
      .click();
    await expect(getPart("人")).toHaveAccessibleName(/picked 1 time$/);
  });

  await test.step("a drawing matches in any stroke order", async () => {
    await page.getByRole("tab", { name: "Draw" }).click();
    await drawStrokes(page, (await getStrokePoints("山")).reverse());
    await expect(getResult(page, "山")).toBeInViewport();
    await getButton(page, "Undo stroke").click();
    await expect(page.getByText("2 strokes")).toBeVisible();
    await getButton(page, "Clear drawing").click();
    await expect(page.getByText("Matches appear as you draw")).toBeVisible();
  });
});
