import { createSky, getCatalogueIndex, getDistance } from "../../src/index.ts";

export const { items } = getCatalogueIndex();
/** What the header and the footer leave of a screen of 390 × 844, and of 320 × 568. */
export const PHONE_BAND = { width: 390, height: 510 };
export const SMALL_PHONE_BAND = { width: 320, height: 320 };

export function createPathSky(learnedCount, isLocked = () => false) {
  return createSky(items, {
    isLocked,
    getBrightness: (item) => Number(item.pathOrder <= learnedCount),
  });
}

export function getMinDistance(points) {
  return Math.min(
    ...points.map((point, index) =>
      Math.min(...points.slice(0, index).map((other) => getDistance(point, other))),
    ),
  );
}
