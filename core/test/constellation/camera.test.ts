import fc from "fast-check";
import { expect, test } from "vitest";

import {
  centerInBand,
  cullSky,
  fitCamera,
  frameLatestStars,
  isInView,
  selectLabelledStars,
  toLayoutPoint,
} from "../../src/index.ts";
import { createPathSky, PHONE_BAND } from "./support.ts";

test("a fitted camera culls none of its stars", () => {
  const sky = createPathSky(100);
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...sky.stars), { minLength: 1 }), (stars) => {
      const visibleStars = cullSky(sky, fitCamera(stars, PHONE_BAND), PHONE_BAND).stars;
      return stars.every((star) => visibleStars.includes(star));
    }),
    { seed: 1 },
  );
});

test.each([1, 15, 26, 350, 1000, 2300])("after %i lessons the newest star is framed", (count) => {
  const sky = createPathSky(count);
  expect(isInView(sky.stars[count - 1], frameLatestStars(sky, PHONE_BAND), PHONE_BAND)).toBe(true);
});

test.each([26, 1000])("after %i lessons the latest stars are all labelled", (count) => {
  const sky = createPathSky(count);
  const labelledStars = selectLabelledStars(sky, frameLatestStars(sky, PHONE_BAND).scale);
  expect(sky.stars.slice(0, count).filter((star) => !labelledStars.has(star))).toEqual([]);
});

test("centerInBand puts the camera's point at the centre of the band", () => {
  const size = { width: 390, height: 844 };
  const camera = centerInBand({ x: 7, y: 9, scale: 2 }, { top: 100, height: 300 }, size);
  expect(toLayoutPoint({ x: 195, y: 250 }, camera, size)).toEqual({ x: 7, y: 9 });
});
