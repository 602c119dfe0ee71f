import { type Definition, type Definitions, getComponents } from "../definitions.ts";
import type { ReportError } from "../errors.ts";
import { CONTENT_FILES } from "../files.ts";
import { findUncoveredStrokes, formatStrokeNumbers } from "../part-notation.ts";
import { listWithPrerequisites } from "../path-order.ts";

const MAX_DISTINCT_PART_COUNT = 4;
const MIN_COVERED_PERCENT = 70;

function* findSplitErrors(item: Definition, definitions: Definitions): Generator<string> {
  const components = getComponents(item, definitions);
  const strokeCount = item.strokes.length;

  if (item.componentIds.length > MAX_DISTINCT_PART_COUNT) {
    yield `has ${item.componentIds.length} distinct parts; the maximum is ${MAX_DISTINCT_PART_COUNT}`;
  }
  for (const component of components) {
    if (listWithPrerequisites(component, definitions).includes(item)) {
      yield `cycle: its part ${component.id} is built from ${item.id}`;
    } else if (component.strokes.length >= strokeCount) {
      yield `its part ${component.id} has ${component.strokes.length} strokes; expected fewer than ${strokeCount}`;
    }
  }

  const strokeIndexes = item.parts.flatMap((part) => part.strokeIndexes);
  const outOfRange = strokeIndexes.filter((index) => index >= strokeCount);
  if (outOfRange.length > 0) {
    yield `has ${strokeCount} strokes, but its parts name stroke ${formatStrokeNumbers(outOfRange)}`;
  }
  const repeated = strokeIndexes.filter(
    (index, position) => strokeIndexes.indexOf(index) < position,
  );
  if (repeated.length > 0) yield `stroke ${formatStrokeNumbers(repeated)} is in more than one part`;

  const coveredCount = strokeCount - findUncoveredStrokes(item).length;
  if (coveredCount * 100 < strokeCount * MIN_COVERED_PERCENT) {
    yield `parts cover ${coveredCount} of ${strokeCount} strokes; the minimum is ${MIN_COVERED_PERCENT}%`;
  }
}

/** Checks each divided item's split, and that some item uses each component. */
export function checkParts(definitions: Definitions, reportError: ReportError): void {
  const items = [...definitions.values()];
  const usedIds = new Set(items.flatMap((item) => item.componentIds));
  for (const item of items) {
    if (item.isRadical && !usedIds.has(item.id)) {
      reportError(CONTENT_FILES.components, item.id, "no item has this component as a part");
    }
    if (item.parts.length === 0) continue;
    for (const message of findSplitErrors(item, definitions))
      reportError(CONTENT_FILES.parts, item.id, message);
  }
}
