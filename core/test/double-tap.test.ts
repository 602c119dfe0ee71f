import { expect, test } from "vitest";

import { createDoubleTapFilter } from "../src/double-tap.ts";

const makeTap = (timeStamp, x = 100) => ({
  controlId: `control at ${timeStamp}`,
  x,
  y: 700,
  timeStamp,
});

test.each([
  ["299 ms later at the same point", makeTap(299), false],
  ["300 ms later at the same point", makeTap(300), true],
  ["at once, 20 points away", makeTap(1, 120), false],
  ["at once, 44 points away", makeTap(1, 144), true],
])("a tap on another control %s", (_, secondTap, isAccepted) => {
  expect([makeTap(0), secondTap].map(createDoubleTapFilter())).toEqual([true, isAccepted]);
});

test("both taps of a double tap on one control count", () => {
  const taps = [makeTap(0), makeTap(100)].map((tap) => ({ ...tap, controlId: "stepper" }));
  expect(taps.map(createDoubleTapFilter())).toEqual([true, true]);
});

test("a refused tap does not extend the window", () => {
  const taps = [makeTap(0), makeTap(200), makeTap(400)];
  expect(taps.map(createDoubleTapFilter())).toEqual([true, false, true]);
});
