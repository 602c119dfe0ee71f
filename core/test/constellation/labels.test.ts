import { describe, expect, test } from "vitest";

import { getLabelRadius, selectLabelledStars } from "../../src/index.ts";
import { createPathSky, getMinDistance } from "./support.ts";

const sky = createPathSky(350);

describe.each([0.1, 0.25, 0.5, 0.8, 1.5])("at scale %f", (scale) => {
  const labelledStars = selectLabelledStars(sky, scale);

  test("no two labels overlap", () => {
    expect(getMinDistance([...labelledStars])).toBeGreaterThanOrEqual(2 * getLabelRadius(scale));
  });

  test("a label is at least 22 points wide", () => {
    expect(2 * getLabelRadius(scale) * scale).toBeGreaterThan(21.99);
  });

  test("the newest star has a label", () => {
    expect(labelledStars.has(sky.stars[349])).toBe(true);
  });

  test("a priority star has a label", () => {
    const star = sky.stars.at(-1);
    expect(selectLabelledStars(sky, scale, [star.item.id]).has(star)).toBe(true);
  });
});

test("zooming in labels more stars, up to all of them", () => {
  const counts = [0.1, 0.25, 0.5, 1].map((scale) => selectLabelledStars(sky, scale).size);
  expect([...new Set(counts)].sort((a, b) => a - b)).toEqual([
    ...counts.slice(0, -1),
    sky.stars.length,
  ]);
});
