import { foldReviews, getBounds, resamplePolyline, STROKE_BOX_SIZE } from "@sumizora/core";

import { downloadReviews } from "./support/api.ts";
import { expectAccessible, getButton, launchApp, waitForDoubleTapWindow } from "./support/app.ts";
import { expect, test } from "./support/fixtures.ts";
import {
  createTouchscreen,
  drawStrokes,
  getCanvas,
  getStrokePoints,
  writeKanji,
} from "./support/strokes.ts";
import { endSession, getCard, getTile, startSession } from "./support/study.ts";
import { expectFeedback, expectWritingReviews } from "./support/writing.ts";

/** The first item of the path. */
const KANJI_ID = "木";
const strokes = await getStrokePoints(KANJI_ID);
const [horizontal, vertical] = strokes;

test.use({ hasTouch: true });
test.beforeEach(({ page, account }) => launchApp(page, account));

test.describe("a writing card", () => {
  test.beforeEach(async ({ page }) => {
    await startSession(page);
    await getButton(page, "Write it").click();
    await expect(getCard(page, { kind: "writing", kanjiId: KANJI_ID })).toBeVisible();
  });

  test("acceptance 4: the second stroke first flashes the first, and does not pass", async ({
    page,
    account,
  }) => {
    await drawStrokes(page, [vertical]);

    await expectFeedback(page, "That stroke comes later");
    const [start] = horizontal;
    await expect(page.getByTestId("stroke-hint").locator("path")).toHaveAttribute(
      "d",
      new RegExp(`^M${start.x}[ ,]${start.y}`),
    );
    await expect(page.getByTestId("start-dot")).toHaveAttribute("cx", String(start.x));
    await expectAccessible(page);

    await writeKanji(page, KANJI_ID);
    await expectFeedback(page, "Finished with 1 miss");
    await getButton(page, "Move on").click();
    await expectWritingReviews(account, [{ result: "fail", xp: 0 }]);
  });

  test("acceptance 5: all strokes right pass the card for 8 XP", async ({ page, account }) => {
    const { touchStroke } = await createTouchscreen(page);
    for (const stroke of strokes) await touchStroke(stroke);

    await expectFeedback(page, "Well written");
    await getButton(page, "Continue").click();
    await endSession(page);
    await expect(getTile(page, "XP: +18")).toBeVisible();
    await expectWritingReviews(account, [{ kanjiId: KANJI_ID, result: "pass", xp: 8 }]);
    const { itemStates } = foldReviews(await downloadReviews(account));
    expect(itemStates.get(KANJI_ID).writingPasses).toBe(1);
  });

  test("explains itself to a learner who has never written", async ({ page }) => {
    await expectFeedback(page, "Order matters. Start at the dot.");
    await expect(page.getByTestId("start-dot")).toBeVisible();
  });

  test("shows its XP for the first clean attempt only", async ({ page }) => {
    await writeKanji(page, KANJI_ID);
    await expectFeedback(page, "+8 XP");

    await getButton(page, "Again").click();
    await writeKanji(page, KANJI_ID);
    await expectFeedback(page, "Well written");
    await expect(page.getByText("+8 XP")).toBeHidden();
  });

  test("draws live ink under the finger, on a surface around the stroke", async ({ page }) => {
    await (await createTouchscreen(page)).dragFinger(0, horizontal);
    const canvas = await getCanvas(page).boundingBox();
    const ink = page.getByTestId("live-ink");
    const expectedX = canvas.x + (getBounds(horizontal).center.x / STROKE_BOX_SIZE) * canvas.width;
    await expect(async () => {
      const { x, width } = await ink.boundingBox();
      expect(Math.abs(x + width / 2 - expectedX)).toBeLessThan(2);
    }).toPass();
    expect((await ink.locator("..").boundingBox()).height).toBeLessThan(canvas.height / 3);
  });

  test("keeps a pass through a relaunch and a later miss", async ({ page, account }) => {
    await writeKanji(page, KANJI_ID);
    await expectWritingReviews(account, [{ result: "pass" }]);

    await page.reload();
    await drawStrokes(page, [vertical]);
    await expectFeedback(page, "That stroke comes later");
    await getButton(page, "Continue").click();
    await endSession(page);
    await expect(getTile(page, "XP: +18")).toBeVisible();
  });

  test("plays the animation after three misses, and records a clean retry as one pass", async ({
    page,
    account,
  }) => {
    await drawStrokes(page, [vertical, horizontal.toReversed()]);
    await expectFeedback(page, "It goes the other way");
    await drawStrokes(page, [vertical]);
    await expect(page.getByTestId("demonstration")).toBeVisible();

    await getButton(page, "Start over").click();
    await waitForDoubleTapWindow(page);
    await writeKanji(page, KANJI_ID);
    await getButton(page, "Continue").click();
    await expectWritingReviews(account, [{ result: "pass" }]);
  });

  test("returns to the guide when Show me has drawn every stroke", async ({ page }) => {
    await getButton(page, "Show me").click();
    await expect(page.getByTestId("demonstration")).toBeVisible();
    await expect(page.getByTestId("guide")).toBeVisible();
  });

  test("counts no accidental touch as a miss", async ({ page }) => {
    const { dragFinger, liftFinger, cancelTouches, touchStroke } = await createTouchscreen(page);
    const corner = { x: 100, y: 100 };

    await test.step("a tap shows ink at touch-down", async () => {
      await dragFinger(0, [corner]);
      await expect(page.getByTestId("live-ink")).toHaveAttribute("d", /^M/);
      await liftFinger(0);
      await expectFeedback(page, "Even a dot is a short stroke");
    });
    await test.step("the system cancels a stroke", async () => {
      await dragFinger(0, vertical.slice(0, 5));
      await cancelTouches();
      await expect(page.getByTestId("live-ink")).not.toHaveAttribute("d", /^M/);
    });
    await test.step("a stroke leaves the canvas", async () => {
      await touchStroke([...horizontal, { x: 111, y: 36 }, { x: 112, y: 50 }, { x: 112, y: 100 }]);
      await expectFeedback(page, "Stroke 2 of 4");
    });
    await test.step("a second finger moves in mid-stroke", async () => {
      await dragFinger(0, vertical.slice(0, 5));
      await dragFinger(1, [corner, { x: 80, y: 90 }]);
      await liftFinger(1);
      await touchStroke(vertical.slice(5));
      await expectFeedback(page, "Stroke 3 of 4");
    });
    await test.step("a palm rests on the canvas", async () => {
      await dragFinger(1, [corner]);
      for (const stroke of strokes.slice(2)) await touchStroke(stroke);
      await liftFinger(1);
      await expectFeedback(page, "Well written");
    });
  });

  test("takes a tap that follows a quick stroke", async ({ page }) => {
    const { x, y } = await getButton(page, "Show me").boundingBox();
    const { touchStroke } = await createTouchscreen(page);
    await touchStroke(resamplePolyline(horizontal, 5));
    await page.touchscreen.tap(x + 40, y + 20);
    await expect(page.getByTestId("demonstration")).toBeVisible();
  });

  test("fits a small phone both ways up, and keeps its canvas still", async ({ page }) => {
    for (const viewport of [
      { width: 320, height: 568 },
      { width: 568, height: 320 },
    ]) {
      await page.setViewportSize(viewport);
      await getButton(page, "Show me").click();
      await expect(page.getByTestId("demonstration")).toBeVisible();
      const canvasBox = await getCanvas(page).boundingBox();

      await (await createTouchscreen(page)).touchStroke(vertical);
      await expectFeedback(page, "That stroke comes later");
      expect(await getCanvas(page).boundingBox()).toEqual(canvasBox);
      await expect(getCanvas(page)).toBeInViewport({ ratio: 1 });
      await expect(getButton(page, "Start over")).toBeInViewport({ ratio: 1 });
    }
  });

  test("can be skipped by keyboard", async ({ page }) => {
    await getButton(page, "Skip").press("Enter");
    await expect(getCanvas(page)).toBeHidden();
    await endSession(page);
    await expect(getTile(page, "XP: +10")).toBeVisible();
  });
});

test.describe("Practise writing", () => {
  test("goes from watching to tracing to memory, and records one pass", async ({
    page,
    account,
  }) => {
    await page.goto(`/write/${KANJI_ID}`);
    await getButton(page, "Trace it").click();
    await waitForDoubleTapWindow(page);
    await writeKanji(page, KANJI_ID);
    await getButton(page, "Next").click();

    await expectFeedback(page, "Write it from memory");
    const giveaways = page
      .getByTestId("guide")
      .or(page.getByRole("progressbar"))
      .or(page.getByText(KANJI_ID));
    await expect(giveaways.filter({ visible: true })).toHaveCount(0);
    await expectAccessible(page);
    await drawStrokes(
      page,
      strokes.map((stroke) => stroke.map(({ x, y }) => ({ x: 0.65 * x + 28, y: 0.65 * y + 28 }))),
    );
    await expectFeedback(page, "Written from memory");
    await expectWritingReviews(account, [{ result: "pass", sessionId: null }]);
  });

  test("shows XP for the first clean attempt only", async ({ page }) => {
    await page.goto(`/write/${KANJI_ID}`);
    await page.getByRole("tab", { name: "Trace" }).click();
    await writeKanji(page, KANJI_ID);
    await expectFeedback(page, "+8 XP");

    await getButton(page, "Again").click();
    await writeKanji(page, KANJI_ID);
    await expectFeedback(page, "Well written");
    await expect(page.getByText("+8 XP")).toBeHidden();
  });

  test("has no canvas for a locked kanji", async ({ page }) => {
    await page.goto("/write/鬱");
    await expect(getButton(page, "Upgrade")).toBeVisible();
    await expect(getCanvas(page)).toHaveCount(0);
  });
});
