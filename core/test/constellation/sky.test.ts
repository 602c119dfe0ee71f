import fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
  CLOSE_UP_SCALE,
  createSky,
  cullSky,
  findNearestStar,
  fitCamera,
  frameLargestCluster,
  getCatalogueIndex,
  getHomeStars,
  getStarBrightness,
  isInView,
  toLayoutPoint,
} from "../../src/index.ts";

const { items } = getCatalogueIndex();
const PHONE_SIZE = { width: 390, height: 844 };

function createPathSky(learnedCount, isLocked = () => false) {
  return createSky(items, {
    isLocked,
    getBrightness: (item) => Number(item.pathOrder <= learnedCount),
  });
}

describe("getStarBrightness", () => {
  test("is 0 for an item that has only been written", () => {
    expect(getStarBrightness({ stage: "unseen", mastery: 0 })).toBe(0);
  });

  test("is over 0.4 after one lesson", () => {
    expect(getStarBrightness({ stage: "learning", mastery: 2 / 60 })).toBeGreaterThan(0.4);
  });

  test("rises with mastery to 1", () => {
    const values = [0.01, 0.2, 0.6, 1].map((mastery) =>
      getStarBrightness({ stage: "learning", mastery }),
    );
    expect([...new Set(values)].sort()).toEqual([...values.slice(0, -1), 1]);
  });
});

describe("createSky", () => {
  test("has every part link when everything is learned", () => {
    const { familyLinks, crossLinks } = createPathSky(Infinity);
    expect(familyLinks.length + crossLinks.length).toBe(
      items.flatMap((item) => item.componentIds).length,
    );
  });

  test("has only the links inside families when nothing is learned", () => {
    const { familyLinks, crossLinks } = createPathSky(0);
    expect(familyLinks).toHaveLength(createPathSky(Infinity).familyLinks.length);
    expect(crossLinks).toEqual([]);
  });

  test("leaves a locked star unlit even if it was learned", () => {
    const { stars } = createPathSky(Infinity, (item) => item.tier === "paid");
    expect(stars.at(-1)).toMatchObject({ isLocked: true, brightness: 0 });
  });
});

test("a new learner's home is the first star of the path", () => {
  expect(getHomeStars(createPathSky(0)).map(({ item }) => item)).toEqual([items[0]]);
});

describe("camera", () => {
  const sky = createPathSky(100);
  const starsArbitrary = fc.array(fc.constantFrom(...sky.stars), { minLength: 1 });

  test("a fitted camera culls none of its stars", () => {
    fc.assert(
      fc.property(starsArbitrary, (stars) => {
        const visibleStars = cullSky(sky, fitCamera(stars, PHONE_SIZE), PHONE_SIZE).stars;
        return stars.every((star) => visibleStars.includes(star));
      }),
      { seed: 1 },
    );
  });

  test("a close-up prefers two neighbours to a distant single star", () => {
    const points = [
      { x: -900, y: 0 },
      { x: 500, y: 0 },
      { x: 560, y: 40 },
    ];
    const camera = frameLargestCluster(points, PHONE_SIZE);
    expect(camera.scale).toBe(CLOSE_UP_SCALE);
    expect(points.map((point) => isInView(point, camera, PHONE_SIZE))).toEqual([false, true, true]);
  });

  test("a tap on a star's screen position finds that star", () => {
    const star = sky.stars[42];
    const camera = { x: star.x - 30, y: star.y + 50, scale: 2 };
    const point = toLayoutPoint({ x: 195 + 60, y: 422 - 100 }, camera, PHONE_SIZE);
    expect(findNearestStar(sky, point, 1)).toBe(star);
  });

  test("a tap on empty sky finds no star", () => {
    expect(findNearestStar(sky, { x: 99_999, y: 0 }, 20)).toBeUndefined();
  });
});
