import { expect, test } from "vitest";

import { compilePhrases } from "../../src/search/query/phrases.ts";

test.each(["on left", "at the left", "just on the left side"])(
  "matches %j, with each optional group present or absent",
  (text) => {
    expect(text.match(compilePhrases(["[just] (on|at) [the] left [side]"]))).toEqual([text]);
  },
);

test("matches only whole words", () => {
  expect("party depart".match(compilePhrases(["part"]))).toBeNull();
});

test("matches a final phrase only at the end of the text", () => {
  expect("part time part".replace(compilePhrases([], ["part"]), "_")).toBe("part time _");
});
