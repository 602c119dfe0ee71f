import {
  getButton,
  getHeading,
  launchApp,
  openTab,
  waitForDoubleTapWindow,
} from "./support/app.ts";
import { expect, test } from "./support/fixtures.ts";
import { locateStar, waitUntilSkySettles } from "./support/sky.ts";

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The second tap is stamped 100 ms after the first, but is sent once `nextControl` has appeared. */
async function doubleTap(page, point, nextControl) {
  const client = await page.context().newCDPSession(page);
  async function tapAt(timestamp: number) {
    for (const type of ["mousePressed", "mouseReleased"]) {
      await client.send("Input.dispatchMouseEvent", {
        type,
        ...point,
        timestamp,
        button: "left",
        clickCount: 1,
      });
    }
  }

  const firstTimestamp = Date.now() / 1000;
  await tapAt(firstTimestamp);
  await nextControl.waitFor();
  await tapAt(firstTimestamp + 0.1);
  await waitForDoubleTapWindow(page);
}

test("a double tap on a story's Save does not press the page below", async ({ page, account }) => {
  await launchApp(page, account, "/kanji/山");
  await getButton(page, "Write your own").click();
  await page.getByRole("textbox", { name: "Your story" }).fill("Three peaks.");

  const point = await getCenter(getButton(page, "Save"));
  await doubleTap(
    page,
    { ...point, x: point.x + 15 },
    getButton(page, "Show in the constellation"),
  );
  await expect(getHeading(page, "mountain")).toBeVisible();
});

test("a double tap on a star does not press the page that opens", async ({ page, account }) => {
  await launchApp(page, account, "/kanji/休");
  const pageButton = getButton(page, "Learn this next");
  const point = await getCenter(pageButton);
  await getButton(page, "Show in the constellation").click();
  await waitUntilSkySettles(page);

  // Drags the star to where the button will be, and stops before lifting so that it does not glide.
  const star = await locateStar(page, "休");
  await page.mouse.move(star.x, star.y);
  await page.mouse.down();
  await page.mouse.move(point.x, point.y, { steps: 30 });
  await page.waitForTimeout(200);
  await page.mouse.move(point.x, point.y + 1);
  await page.mouse.up();
  await waitUntilSkySettles(page);

  await doubleTap(page, point, pageButton);
  await expect(pageButton).toBeVisible();
});

test("a sheet opens over its opener, and Escape closes it", async ({ page, account }) => {
  await launchApp(page, account, "/constellation");
  await getButton(page, "List the stars in view").click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await expect(page.getByTestId("sky")).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(page).toHaveURL("/constellation");
});

test("an inactive tab cannot take the keyboard's focus", async ({ page, account }) => {
  await launchApp(page, account);
  const startButton = page.getByRole("button", { name: "Start", exact: true, includeHidden: true });
  await openTab(page, "Stats");
  await startButton.focus();
  await expect(startButton).not.toBeFocused();
});
