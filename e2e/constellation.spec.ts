import { PNG } from "pngjs";

import { listPathLessons, seedHistory } from "./support/api.ts";
import { expectAccessible, getButton, getHeading, launchApp, openTab } from "./support/app.ts";
import { expect, test } from "./support/fixtures.ts";
import { listLabels, locateStar, waitUntilSkySettles } from "./support/sky.ts";
import {
  answerCard,
  answerCards,
  closeSummary,
  endSession,
  startSession,
} from "./support/study.ts";

/** The centre of what the header and a focused star's card leave clear. */
const FOCUS_POINT = { x: 195, y: 340 };

test.use({ hasTouch: true });

async function openSky(page, account) {
  await launchApp(page, account);
  await openTab(page, "Constellation");
  await waitUntilSkySettles(page);
}

async function selectFilter(page, name) {
  await page.getByRole("radio", { name }).click();
  await waitUntilSkySettles(page);
}

async function findLabel(page, id) {
  return (await listLabels(page.getByTestId("sky"))).find((label) => label.id === id);
}

async function studyOneCard(page) {
  await startSession(page);
  const { kanjiId } = await answerCard(page);
  await endSession(page);
  await closeSummary(page);
  return kanjiId;
}

/** Returns the mean of the red and green channels in a square around the star. */
async function measureBrightness(page, id) {
  const { x, y } = await locateStar(page, id);
  const clip = { x: x - 18, y: y - 18, width: 36, height: 36 };
  const { data } = PNG.sync.read(await page.screenshot({ clip }));
  const channels = data.filter((_, index) => index % 4 < 2);
  return channels.reduce((sum, value) => sum + value, 0) / channels.length;
}

test("acceptance 10: a learned star is brighter than unseen ones, and opens its page", async ({
  page,
  account,
}) => {
  await launchApp(page, account);
  const kanjiId = await studyOneCard(page);
  await openTab(page, "Constellation");
  await waitUntilSkySettles(page);

  await expect(async () => {
    const unseenBrightness = await measureBrightness(page, "花");
    expect(await measureBrightness(page, kanjiId)).toBeGreaterThan(1.5 * unseenBrightness);
  }).toPass();

  const { x, y } = await locateStar(page, kanjiId);
  await page.touchscreen.tap(x, y);
  await expect(getHeading(page, "tree")).toBeVisible();
});

test("a pinch zooms about the fingers, and follows them", async ({ page, account }) => {
  await openSky(page, account);
  const before = await locateStar(page, "亻");
  const client = await page.context().newCDPSession(page);
  for (let spread = 30; spread <= 100; spread += 5) {
    await client.send("Input.dispatchTouchEvent", {
      type: spread === 30 ? "touchStart" : "touchMove",
      touchPoints: [-spread, spread].map((offset, id) => ({
        id,
        x: before.x + offset,
        y: before.y + spread - 30,
      })),
    });
  }

  await expect(async () => {
    const after = await locateStar(page, "亻");
    expect(after.scale).toBeGreaterThan(1.6 * before.scale);
    expect(Math.hypot(after.x - before.x, after.y - before.y - 70)).toBeLessThan(3);
  }).toPass();
});

test("going back restores a view that was dragged and zoomed by wheel", async ({
  page,
  account,
}) => {
  await openSky(page, account);
  const home = await locateStar(page, "木");
  await page.mouse.move(home.x, home.y);
  await page.mouse.wheel(0, -200);
  await waitUntilSkySettles(page);
  await page.mouse.down();
  await page.mouse.move(home.x - 40, home.y, { steps: 3 });
  // The pointer stops before it lifts, so that the sky does not glide.
  await page.waitForTimeout(200);
  await page.mouse.move(home.x - 40, home.y + 1);
  await page.mouse.up();
  await waitUntilSkySettles(page);
  const moved = await locateStar(page, "木");
  expect(moved.x).toBeLessThan(home.x - 20);
  expect(moved.scale).toBeGreaterThan(home.scale);

  await page.mouse.click(moved.x, moved.y);
  await getButton(page, "Back").click();
  await expect.poll(() => locateStar(page, "木")).toEqual(moved);
});

test("the home button returns to the learner's stars", async ({ page, account }) => {
  await openSky(page, account);
  const home = await locateStar(page, "休");
  await getButton(page, "Zoom out").click();
  await expect.poll(() => locateStar(page, "休")).not.toEqual(home);

  await getButton(page, "Go to my stars").click();
  await expect.poll(() => locateStar(page, "休")).toEqual(home);
});

test("the Learned filter fits exactly the learned stars, which a list offers too", async ({
  page,
  account,
}) => {
  await seedHistory(account, listPathLessons(15));
  await openSky(page, account);
  await selectFilter(page, "Learned");
  await expectAccessible(page);

  await getButton(page, "List the stars in view").press("Enter");
  await expect(getHeading(page, "Stars in view (15)")).toBeVisible();
  await getButton(page, "休, rest, N5, Learned").press("Enter");
  await expect(getHeading(page, "rest")).toBeVisible();
});

test("the list of stars closes when the browser goes back", async ({ page, account }) => {
  await openSky(page, account);
  await getButton(page, "List the stars in view").click();
  await expect(getHeading(page, /Stars in view/)).toBeVisible();
  await page.goBack();
  await expect(getHeading(page, /Stars in view/)).toBeHidden();
  await expect(getHeading(page, "Constellation")).toBeVisible();
});

test("a long press puts a star in focus", async ({ page, account }) => {
  await openSky(page, account);
  const { x, y } = await locateStar(page, "休");
  const client = await page.context().newCDPSession(page);
  await client.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [{ x, y }] });
  await expect(getButton(page, /rest N5 · Not learned yet/)).toBeVisible();
  await client.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await expect(getButton(page, "Clear focus")).toBeVisible();
});

test("the N5 filter shows all its kanji at a readable size", async ({ page, account }) => {
  await openSky(page, account);
  await selectFilter(page, "N5");
  const labels = await listLabels(page.getByTestId("sky"));
  const isReadable = ({ x, y, size }) => x > 10 && x < 380 && y > 120 && y < 700 && size > 14;
  expect(labels.filter(isReadable)).toHaveLength(103);
});

test("a tap beside a star of a filter opens its page", async ({ page, account }) => {
  await seedHistory(account, listPathLessons(15));
  await openSky(page, account);
  await selectFilter(page, "N5");
  const { x, y } = await findLabel(page, "休");
  await page.touchscreen.tap(x + 10, y);
  await expect(getHeading(page, "rest")).toBeVisible();
});

test.describe("a focused star", () => {
  test.beforeEach(async ({ page, account }) => {
    await launchApp(page, account, "/constellation?focus=時");
    await waitUntilSkySettles(page);
  });

  test("names its parts, and a tap flies to one", async ({ page }) => {
    await expectAccessible(page);
    await getButton(page, "Go to 日, sun").click();
    await expect.poll(() => locateStar(page, "日")).toMatchObject(FOCUS_POINT);
    await expect(getButton(page, /sun N5/)).toBeVisible();
  });

  test("stays in place as the + button zooms", async ({ page }) => {
    await getButton(page, "Zoom in").click();
    await expect.poll(() => locateStar(page, "時")).toEqual({ ...FOCUS_POINT, scale: 2.7 });
  });

  test("stays in focus under a filter", async ({ page }) => {
    await selectFilter(page, "N5");
    const { x, y } = await findLabel(page, "時");
    expect(Math.hypot(x - FOCUS_POINT.x, y - FOCUS_POINT.y)).toBeLessThan(4);
    await expect(getButton(page, "Clear focus")).toBeVisible();
  });

  test("keeps its card under a filter that hides it", async ({ page }) => {
    await selectFilter(page, "N4");
    await expect(getButton(page, /time N5 · Hidden by this filter/)).toBeVisible();
  });

  test("leads out of a filter to a part that the filter hides", async ({ page }) => {
    await selectFilter(page, "N5");
    await getButton(page, "Go to 寺, temple").click();
    await expect(page.getByRole("radio", { name: "All" })).toBeChecked();
    await expect.poll(() => locateStar(page, "寺")).toMatchObject(FOCUS_POINT);
  });
});

test("the summary's stars stay below the camera cutout", async ({ page, account }) => {
  const client = await page.context().newCDPSession(page);
  await client.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 59 } });
  await launchApp(page, account);
  await startSession(page);
  await answerCards(page, 5);
  await endSession(page);
  await expect(async () => {
    const labels = await listLabels(page.getByTestId("session-stars"));
    expect(labels.filter(({ y, size }) => y - size > 59)).toHaveLength(5);
  }).toPass();
});

test("the kanji page's link centres its star", async ({ page, account }) => {
  await launchApp(page, account, "/kanji/時");
  await getButton(page, /constellation/i).click();
  await expect(getButton(page, /time N5 · Not learned yet/)).toBeVisible();
  await expect.poll(() => locateStar(page, "時")).toMatchObject(FOCUS_POINT);
});

test.describe("a link from another tab", () => {
  async function followLink(page) {
    await openTab(page, "Search");
    await page.getByRole("searchbox").fill("時");
    await getButton(page, /^時,/).click();
    await getButton(page, "Show in the constellation").click();
    await expect(getButton(page, "Clear focus")).toBeVisible();
    await expect.poll(() => locateStar(page, "時")).toMatchObject(FOCUS_POINT);
  }

  test.beforeEach(({ page, account }) => openSky(page, account));

  test("reuses the sky that is below an open page", async ({ page }) => {
    await getButton(page, /Your first star/).click();
    await followLink(page);
    await expect(page.getByTestId("sky")).toHaveCount(1);
  });

  test("is not followed again on a return to the tab", async ({ page }) => {
    await followLink(page);
    await getButton(page, /time N5/).click();
    await openTab(page, "Stats");
    await page.getByRole("tab", { name: "Constellation" }).click();
    await expect(getHeading(page, "time")).toBeVisible();
  });

  test("no longer moves the camera once its focus is cleared", async ({ page }) => {
    await followLink(page);
    await getButton(page, "Clear focus").click();
    await openTab(page, "Study");
    await studyOneCard(page);
    await openTab(page, "Constellation");
    await expect.poll(() => locateStar(page, "時")).not.toMatchObject(FOCUS_POINT);
  });
});

test("hovering with a mouse puts a star in focus", async ({ page, account }) => {
  await openSky(page, account);
  const { x, y } = await locateStar(page, "休");
  await page.mouse.move(x, y, { steps: 4 });
  await expect(getButton(page, /rest N5 · Not learned yet/)).toBeVisible();
});
