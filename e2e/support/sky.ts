import type { Locator, Page } from "@playwright/test";
import { getCatalogueIndex, type Point } from "@sumizora/core";

function getSkyDrawing(page: Page) {
  return page.getByTestId("sky").locator("svg");
}

/** Returns where a star is on the screen, and the screen pixels per layout unit. */
export async function locateStar(page: Page, id: string): Promise<Point & { scale: number }> {
  return getSkyDrawing(page).evaluate((svg: SVGSVGElement, star) => {
    const matrix = svg.getScreenCTM()!;
    const { x, y } = DOMPoint.fromPoint(star).matrixTransform(matrix);
    return { x: Math.round(x), y: Math.round(y), scale: Number(matrix.a.toFixed(3)) };
  }, getCatalogueIndex().itemsById.get(id)?.star);
}

/** Waits until the camera has stopped and the sky is drawn at its scale. */
export async function waitUntilSkySettles(page: Page) {
  // Frames are counted, because on a timer one slow frame would look like a stop.
  await getSkyDrawing(page).waitFor();
  await page.evaluate(async () => {
    let previousBox = "";
    let stillFrameCount = 0;
    while (stillFrameCount < 10) {
      await new Promise(requestAnimationFrame);
      // A change of filter replaces the element.
      const svg = document.querySelector("[data-testid=sky] svg");
      if (!svg) continue;
      const box = svg.getBoundingClientRect();
      const isDrawnToScale = Math.abs(box.width - Number(svg.getAttribute("width"))) < 0.5;
      const isStill = JSON.stringify(box) === previousBox;
      stillFrameCount = isDrawnToScale && isStill ? stillFrameCount + 1 : 0;
      previousBox = JSON.stringify(box);
    }
  });
}

/** Returns the screen centre and size of each typeset kanji in `container`, whichever layout it has. */
export function listLabels(container: Locator) {
  return container.locator("svg text").evaluateAll((texts: SVGTextElement[]) =>
    texts.flatMap((text) =>
      [...text.textContent].map((id, index) => {
        const matrix = text.getScreenCTM()!;
        const { x, y, width, height } = text.getExtentOfChar(index);
        const center = new DOMPoint(x + width / 2, y + height / 2).matrixTransform(matrix);
        return { id, x: center.x, y: center.y, size: width * matrix.a };
      }),
    ),
  );
}
