import { describe, expect, test } from "vitest";

import { findTappedStar, getLabelRadius, isStarLit, selectLabelledStars } from "../../src/index.ts";
import { createPathSky } from "./support.ts";

const sky = createPathSky(26, (item) => item.tier === "paid");
const litStars = sky.stars.filter(isStarLit);

describe.each([0.15, 0.25, 0.5, 0.9, 1.5])("at scale %f", (scale) => {
  const labelledStars = selectLabelledStars(sky, scale);
  const drawn = { stars: sky.stars, labelledStars, scale };

  /** Returns what eight taps find, each `distance` screen points from `star`. */
  function tapAround(star, distance) {
    return Array.from({ length: 8 }, (_, index) => {
      const angle = (index * Math.PI) / 4;
      const x = star.x + (distance / scale) * Math.cos(angle);
      const y = star.y + (distance / scale) * Math.sin(angle);
      return findTappedStar(drawn, { x, y });
    });
  }

  test("a tap 10 points from a labelled lit star finds that star", () => {
    const targets = litStars.filter((star) => labelledStars.has(star));
    const outcomes = targets.flatMap((star) => tapAround(star, 10).map((found) => found === star));
    expect(new Set(outcomes)).toEqual(new Set([true]));
  });

  test("a tap 10 points from any lit star finds a lit star", () => {
    expect(litStars.flatMap((star) => tapAround(star, 10)).every(isStarLit)).toBe(true);
  });

  test("a tap inside a locked star's label finds that star", () => {
    const star = [...labelledStars].find(({ isLocked }) => isLocked);
    expect(new Set(tapAround(star, 0.9 * getLabelRadius(scale) * scale))).toEqual(new Set([star]));
  });

  test("a tap 22 points from a star finds some star", () => {
    expect(sky.stars.slice(-20).flatMap((star) => tapAround(star, 22))).not.toContain(undefined);
  });

  test("a tap on empty sky finds no star", () => {
    expect(findTappedStar(drawn, { x: 99_999, y: 0 })).toBeUndefined();
  });
});
