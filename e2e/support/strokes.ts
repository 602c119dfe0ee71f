import type { Page } from "@playwright/test";
import {
  flattenPath,
  getPolylineLength,
  loadCatalogue,
  resamplePolyline,
  STROKE_BOX_SIZE,
  type Point,
} from "@sumizora/core";

/** Each point costs a frame, so test strokes are as sparse as a quick hand's. */
const POINT_SPACING = 8;

export function getCanvas(page: Page) {
  return page.getByTestId("ink-canvas").filter({ visible: true });
}

/** Returns the item's model strokes as points in the stroke box. */
export async function getStrokePoints(kanjiId: string): Promise<Point[][]> {
  const { itemsById } = await loadCatalogue();
  return itemsById.get(kanjiId)!.strokes.map((path) => {
    const points = flattenPath(path);
    return resamplePolyline(points, 2 + Math.ceil(getPolylineLength(points) / POINT_SPACING));
  });
}

/** Waits until the canvas is still, and returns a mapping from the stroke box to the viewport. */
async function createViewportMapper(page: Page): Promise<(point: Point) => Point> {
  const canvas = getCanvas(page);
  await canvas.hover({ trial: true });
  const box = (await canvas.boundingBox())!;
  const scale = box.width / STROKE_BOX_SIZE;
  return ({ x, y }) => ({ x: box.x + x * scale, y: box.y + y * scale });
}

/** Draws with the mouse. */
export async function drawStrokes(page: Page, strokes: Point[][]): Promise<void> {
  const toViewport = await createViewportMapper(page);
  for (const stroke of strokes) {
    for (const [index, { x, y }] of stroke.map(toViewport).entries()) {
      await page.mouse.move(x, y);
      if (index === 0) await page.mouse.down();
    }
    await page.mouse.up();
  }
}

export async function drawStroke(page: Page, points: Point[]): Promise<void> {
  await drawStrokes(page, [points]);
}

export async function writeKanji(page: Page, kanjiId: string): Promise<void> {
  await drawStrokes(page, await getStrokePoints(kanjiId));
}

/** Sends real touch events to the canvas. Each finger has its own `id`. */
export async function createTouchscreen(page: Page) {
  const toViewport = await createViewportMapper(page);
  const client = await page.context().newCDPSession(page);
  const fingers = new Map<number, Point & { id: number }>();

  async function placeFinger(type: "touchStart" | "touchMove", id: number, point: Point) {
    fingers.set(id, { id, ...toViewport(point) });
    await client.send("Input.dispatchTouchEvent", { type, touchPoints: [...fingers.values()] });
  }

  /** Lands at the first point unless the finger is already down, and stays down. */
  async function dragFinger(id: number, points: Point[]): Promise<void> {
    for (const point of points)
      await placeFinger(fingers.has(id) ? "touchMove" : "touchStart", id, point);
  }

  async function liftFinger(id: number): Promise<void> {
    await client.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [fingers.get(id)!],
    });
    fingers.delete(id);
  }

  async function cancelTouches(): Promise<void> {
    await client.send("Input.dispatchTouchEvent", { type: "touchCancel", touchPoints: [] });
    fingers.clear();
  }

  async function touchStroke(points: Point[]): Promise<void> {
    await dragFinger(0, points);
    await liftFinger(0);
  }

  return { dragFinger, liftFinger, cancelTouches, touchStroke };
}
