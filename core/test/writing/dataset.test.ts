import { describe, expect, it } from "vitest";

import { checkStroke, flattenPath, type Point } from "../../src/writing/index.ts";
import { catalogue } from "./fixtures.ts";

const positions = catalogue.items.flatMap(({ id, strokes }) => {
  const traced = strokes.map(flattenPath);
  return traced.map((_, index) => ({ id, strokes, traced, index }));
});

/** Offers the selected inputs at every stroke of every item; returns where `isAccepted` results. */
function findVerdicts(
  isAccepted: boolean,
  selectInputs: (traced: Point[][], index: number) => Point[][],
): string[] {
  return positions
    .filter(({ strokes, traced, index }) =>
      selectInputs(traced, index).some(
        (drawn) => checkStroke(strokes, index, drawn, traced.slice(0, index)).ok === isAccepted,
      ),
    )
    .map(({ id, index }) => `${id} stroke ${index + 1}`);
}

describe("tracing every item in the dataset", () => {
  it("accepts every right stroke", () => {
    expect(findVerdicts(false, (traced, index) => [traced[index]])).toEqual([]);
  });

  it("accepts no later stroke", () => {
    expect(findVerdicts(true, (traced, index) => traced.slice(index + 1))).toEqual([]);
  });

  it("accepts no reversed stroke", () => {
    expect(findVerdicts(true, (traced, index) => [traced[index].toReversed()])).toEqual([]);
  });
});

it("has no note that offers a second form, since the check knows one", () => {
  const offer = /\bmay (also )?(be|write|stand)|also (correct|write)|are correct|is usual\b/;
  const offering = catalogue.items.filter(({ formNote = "" }) => offer.test(formNote));
  expect(offering.map(({ id }) => id)).toEqual([]);
});
