import { describe, expect, test } from "vitest";

import { createSky, getHomeStars, getStarBrightness, sortByPriority } from "../../src/index.ts";
import { createPathSky, items } from "./support.ts";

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
  test("links every item to each of its parts", () => {
    expect(createPathSky(0).partLinks.map(({ from }) => from.item.id)).toEqual(
      items.flatMap((item) => item.componentIds),
    );
  });

  test("leaves a locked star unlit even if it was learned", () => {
    const { stars } = createPathSky(Infinity, (item) => item.tier === "paid");
    expect(stars.at(-1)).toMatchObject({ isLocked: true, brightness: 0 });
  });
});

test("a new learner's home is the first star of the path", () => {
  expect(getHomeStars(createPathSky(0)).map(({ item }) => item)).toEqual([items[0]]);
});

test("priority goes to lit stars from the newest, then unseen ones, then locked ones", () => {
  const dates = { 2: "2027-01-09", 4: "2027-01-02", 5: "2027-01-02" };
  const { stars } = createSky(items.slice(0, 6), {
    isLocked: ({ pathOrder }) => pathOrder === 1,
    getBrightness: ({ pathOrder }) => Number(pathOrder in dates),
    getLearnedOn: ({ pathOrder }) => dates[pathOrder],
  });
  expect(sortByPriority(stars).map(({ item }) => item.pathOrder)).toEqual([2, 5, 4, 3, 6, 1]);
});
