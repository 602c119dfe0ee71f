import type { PartOccurrence } from "../../../core/src/catalogue/types.ts";
import type { Definition } from "../definitions.ts";
import { selectStrokes } from "../part-notation.ts";
import { type Bounds, measureBounds } from "../stroke-paths.ts";

/** A part is on one side when its margins differ by more than this fraction of the whole. */
const MIN_MARGIN_DIFFERENCE = 0.2;
/** A part is inside another when this fraction of its bounds is. */
const MIN_INSIDE_FRACTION = 0.75;

function isInside(inner: Bounds, outer: Bounds): boolean {
  // The extra unit gives a single straight stroke an area.
  const measureArea = ({ left, top, right, bottom }: Bounds) =>
    Math.max(0, right - left + 1) * Math.max(0, bottom - top + 1);
  const overlap = {
    left: Math.max(inner.left, outer.left),
    top: Math.max(inner.top, outer.top),
    right: Math.min(inner.right, outer.right),
    bottom: Math.min(inner.bottom, outer.bottom),
  };
  return (
    measureArea(inner) < measureArea(outer) &&
    measureArea(overlap) >= measureArea(inner) * MIN_INSIDE_FRACTION
  );
}

function nameSide(marginDifference: number, firstSide: string, lastSide: string): string[] {
  if (Math.abs(marginDifference) <= MIN_MARGIN_DIFFERENCE) return [];
  return [marginDifference < 0 ? firstSide : lastSide];
}

/** Describes where `part` is in `item`: "left", "top-right", "inside 門", "outer" or "middle". */
export function describePartPosition(
  part: PartOccurrence,
  item: Pick<Definition, "strokes" | "parts">,
): string {
  const measurePart = ({ strokeIndexes }: PartOccurrence) =>
    measureBounds(selectStrokes(item.strokes, strokeIndexes));
  const bounds = measurePart(part);
  const otherParts = item.parts.filter((other) => other !== part);
  const container = otherParts.find((other) => isInside(bounds, measurePart(other)));
  if (container) return `inside ${container.id}`;

  const { left, top, right, bottom } = measureBounds(item.strokes);
  const sides = [
    ...nameSide((bounds.top + bounds.bottom - top - bottom) / (bottom - top), "top", "bottom"),
    ...nameSide((bounds.left + bounds.right - left - right) / (right - left), "left", "right"),
  ];
  if (sides.length > 0) return sides.join("-");
  return otherParts.some((other) => isInside(measurePart(other), bounds)) ? "outer" : "middle";
}
