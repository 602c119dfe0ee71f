import fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
  createCompactSky,
  frameAllStars,
  getBounds,
  isLinkShort,
  JLPT_LEVELS,
  selectLabelledStars,
  STAR_RADIUS,
} from "../../src/index.ts";
import { createPathSky, getMinDistance, PHONE_BAND, SMALL_PHONE_BAND } from "./support.ts";

const { stars } = createPathSky(26);
const getLevelStars = (level) => stars.filter(({ item }) => item.jlptLevel === level);

test("no two stars overlap, in any subset and at any aspect ratio", () => {
  const subsets = fc.subarray([...stars], { maxLength: 400 });
  const aspectRatios = fc.integer({ min: 4, max: 160 }).map((value) => value / 20);
  fc.assert(
    fc.property(subsets, aspectRatios, (subset, aspectRatio) => {
      expect(getMinDistance(createCompactSky(subset, aspectRatio).stars)).toBeGreaterThan(
        2.5 * STAR_RADIUS,
      );
    }),
    {
      seed: 1,
      numRuns: 40,
      examples: [
        [[], 1],
        [stars.slice(0, 1), 1],
        [stars, 0.75],
      ],
    },
  );
});

test("the bundled positions are left unchanged", () => {
  createCompactSky(stars.slice(0, 26), 1);
  expect(stars.slice(0, 26)).toMatchObject(stars.slice(0, 26).map(({ item }) => item.star));
});

describe.each([
  ["N5 on a phone", getLevelStars(5), PHONE_BAND],
  ["N5 on a small phone", getLevelStars(5), SMALL_PHONE_BAND],
  ["a beginner's 26 on a phone", stars.slice(0, 26), PHONE_BAND],
])("%s", (_name, subset, band) => {
  const sky = createCompactSky(subset, band.width / band.height);
  const { scale } = frameAllStars(sky, band);

  test("has a label on every star", () => {
    expect(selectLabelledStars(sky, scale).size).toBe(subset.length);
  });

  test("spans three quarters of the width and of the height", () => {
    const { width, height } = getBounds(sky.stars);
    expect((width + 2 * STAR_RADIUS) * scale).toBeGreaterThan(0.75 * band.width);
    expect((height + 2 * STAR_RADIUS) * scale).toBeGreaterThan(0.75 * band.height);
  });
});

test.each(JLPT_LEVELS)("N%i keeps 70% of its part links short", (level) => {
  const { partLinks } = createCompactSky(getLevelStars(level), 0.75);
  expect(partLinks.filter(isLinkShort).length / partLinks.length).toBeGreaterThan(0.7);
});

test("a sibling link joins stars that share a part", () => {
  const { siblingLinks } = createCompactSky(getLevelStars(2), 0.75);
  const sharesPart = ({ from, to }) =>
    from.item.componentIds.some((id) => to.item.componentIds.includes(id));
  expect(new Set(siblingLinks.map(sharesPart))).toEqual(new Set([true]));
});
