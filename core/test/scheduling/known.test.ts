import { describe, expect, test } from "vitest";

import { extractKanji, planKnownItems } from "../../src/scheduling/index.ts";
import { makeOptions, makeState, SMALL_CATALOGUE } from "./fixtures.ts";

function joinIds(items) {
  return items.map(({ id }) => id).join("");
}

function planText(text, states = []) {
  const plan = planKnownItems([...text], makeOptions(SMALL_CATALOGUE, states));
  return Object.fromEntries(Object.entries(plan).map(([key, items]) => [key, joinIds(items)]));
}

describe("extractKanji", () => {
  test.each([
    ["prose", "本を読んで、休みます。本！", "本休"],
    ["a spreadsheet export", "\uFEFFkanji,meaning\r\n木,tree\r\n一,one", "一木"],
    ["Kangxi radicals", "\u2F4A\u2F00", "一木"],
    ["a compatibility ideograph", "\uF9F4", "林"],
    ["a variation selector", "休\u{E0100}", "休"],
    ["a character outside the BMP", "𠮟る", "𠮟"],
    ["the common form of an official character", "叱る", "𠮟"],
    ["text with only a component", "亻 and kana だけ", ""],
  ])("reads %s", (_description, text, expected) => {
    expect(joinIds(extractKanji(text, SMALL_CATALOGUE))).toBe(expected);
  });
});

describe("planKnownItems", () => {
  test("adds unlearned parts at every depth, once", () => {
    expect(planText("体休")).toMatchObject({ items: "体休", parts: "亻木一本" });
  });

  test("leaves a learned part as it is", () => {
    expect(planText("休", [makeState("木", 2, 0)]).parts).toBe("亻");
  });

  test("does not list a selected item as a part", () => {
    expect(planText("休木")).toMatchObject({ items: "休木", parts: "亻" });
  });

  test("leaves out a locked item and its parts", () => {
    expect(planText("林")).toMatchObject({ items: "", parts: "", lockedItems: "林" });
  });

  test("leaves out an item that is already known", () => {
    const states = [makeState("木", 30, 0), makeState("一", 2, 0)];
    expect(planText("木一", states)).toMatchObject({ items: "一", alreadyKnownItems: "木" });
  });
});
