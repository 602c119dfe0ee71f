import { getButton } from "./support/app.ts";
import { IS_DEV_TARGET } from "./support/environment.ts";
import { expect, test } from "./support/fixtures.ts";

/** The drawings of 亻 and 木, then the two halves of 休. */
function getDrawings(page) {
  return page.getByRole("img", { name: /form the kanji for rest/ }).locator("svg");
}

test("Welcome's animation ends with the parts in place", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "no-preference" });
  await page.goto("/");
  await expect(getDrawings(page).last().locator("..")).toHaveCSS(
    "transform",
    "matrix(1, 0, 0, 1, 0, 0)",
  );
});

test("with reduced motion, Welcome shows the finished kanji at once", async ({
  page,
  expectConsoleError,
}) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.goto("/");
  const opacity = await getDrawings(page)
    .last()
    .evaluate((svg) => getComputedStyle(svg.parentElement).opacity);
  expect(opacity).toBe("1");
  if (IS_DEV_TARGET) await expectConsoleError("[Reanimated] Reduced motion setting is enabled");
});

test("the whole form fits above a small phone's keyboard", async ({ page }) => {
  const keyboardHeight = 253;
  await page.setViewportSize({ width: 320, height: 568 - keyboardHeight });
  await page.goto("/");
  await getButton(page, "Create account").scrollIntoViewIfNeeded();
  await expect(page.getByLabel("Email", { exact: true })).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, "Create account")).toBeInViewport({ ratio: 1 });
});
