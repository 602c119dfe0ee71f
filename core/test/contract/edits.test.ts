import fc from "fast-check";
import { expect, it } from "vitest";

import {
  createEdit,
  isLaterEdit,
  mergeSettingEdits,
  ownStoryTextSchema,
} from "../../src/contract/index.ts";

const createEditArbitrary = (value) => fc.record({ value, editedAt: fc.nat(3) });
const editsArbitrary = fc.record(
  {
    dailySize: createEditArbitrary(fc.integer({ min: 5, max: 50 })),
    writingEnabled: createEditArbitrary(fc.boolean()),
  },
  { requiredKeys: [] },
);

it("merges settings to the same result in any order, with repeats and equal timestamps", () => {
  fc.assert(
    fc.property(fc.array(editsArbitrary), (edits) => {
      const reordered = [...edits.toReversed(), ...edits.slice(1)];
      expect(reordered.reduce(mergeSettingEdits, {})).toEqual(edits.reduce(mergeSettingEdits, {}));
    }),
    { seed: 1 },
  );
});

it("lets a new edit supersede one from a clock that ran ahead", () => {
  const previous = { value: 50, editedAt: 9_000 };
  expect(isLaterEdit(createEdit(10, 1_000, previous), previous)).toBe(true);
});

it("replaces characters that cannot be stored, and keeps emoji", () => {
  expect(ownStoryTextSchema.parse(" a\0🌙\uD83C ")).toBe("a\uFFFD🌙\uFFFD");
});
