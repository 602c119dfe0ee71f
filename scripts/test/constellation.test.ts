import { getCatalogueIndex, getDistance, STAR_RADIUS } from "@sumizora/core";
import { expect, test } from "vitest";

import { groupIntoFamilies } from "../constellation/families.ts";
import { computeStarPositions } from "../constellation/layout.ts";

const { items } = getCatalogueIndex();

function getMeanRadius(group) {
  return group.reduce((sum, { star }) => sum + Math.hypot(star.x, star.y), 0) / group.length;
}

test("no two stars of the bundled layout overlap", () => {
  const overlapping = items.filter((item, index) =>
    items.slice(0, index).some((other) => getDistance(item.star, other.star) < 2 * STAR_RADIUS),
  );
  expect(overlapping).toEqual([]);
});

test("no family has over 30 stars", () => {
  expect(groupIntoFamilies(items).filter((family) => family.length > 30)).toEqual([]);
});

test("at least 95% of stars are in a family of seven or more", () => {
  const starCount = groupIntoFamilies(items)
    .filter((family) => family.length >= 7)
    .flat().length;
  expect(starCount / items.length).toBeGreaterThanOrEqual(0.95);
});

test("the path starts at the centre", () => {
  expect(getMeanRadius(items.slice(0, 15))).toBeLessThan(getMeanRadius(items) / 3);
});

test("the layout is the same on every run", () => {
  const sample = items.slice(0, 150);
  expect(computeStarPositions(sample)).toEqual(computeStarPositions(sample));
});
