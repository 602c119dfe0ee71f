import type { Definitions } from "../definitions.ts";
import { type ReportError, WHOLE_FILE } from "../errors.ts";
import { CONTENT_FILES } from "../files.ts";
import { findFreeIds } from "../path-order.ts";

/** The default session size: the opening is a learner's first session. */
export const OPENING_LENGTH = 15;
const SIMPLE_PART_COUNT = 6;
const MAX_SIMPLE_STROKE_COUNT = 4;
const MIN_BUILT_KANJI_COUNT = 3;

/** Checks that the path opens with simple parts, and then builds kanji from them. */
export function checkOpening(
  openingIds: readonly string[],
  definitions: Definitions,
  reportError: ReportError,
): void {
  const file = CONTENT_FILES.opening;
  const freeIds = findFreeIds(definitions);
  const freePartIds = new Set(
    [...freeIds].flatMap((id) => definitions.get(id)?.componentIds ?? []),
  );
  const items = openingIds.flatMap((id) => definitions.get(id) ?? []);

  if (openingIds.length !== OPENING_LENGTH) {
    reportError(file, WHOLE_FILE, `has ${openingIds.length} items; expected ${OPENING_LENGTH}`);
  }
  for (const { id, componentIds } of items) {
    if (!freeIds.has(id)) reportError(file, id, "is not in the free tier");
    const earlierIds = openingIds.slice(0, openingIds.indexOf(id));
    for (const componentId of componentIds) {
      if (!earlierIds.includes(componentId))
        reportError(file, id, `must come after its part ${componentId}`);
    }
  }

  for (const { id, parts, strokes } of items.slice(0, SIMPLE_PART_COUNT)) {
    if (parts.length > 0 || strokes.length > MAX_SIMPLE_STROKE_COUNT || !freePartIds.has(id)) {
      const message = `the first ${SIMPLE_PART_COUNT} items must be undivided parts of free items, with at most ${MAX_SIMPLE_STROKE_COUNT} strokes`;
      reportError(file, id, message);
    }
  }

  const simpleIds = openingIds.slice(0, SIMPLE_PART_COUNT);
  const builtKanji = items.filter(
    ({ isRadical, componentIds }) =>
      !isRadical && componentIds.length > 0 && componentIds.every((id) => simpleIds.includes(id)),
  );
  if (builtKanji.length < MIN_BUILT_KANJI_COUNT) {
    const message = `${builtKanji.length} kanji are built from the first ${SIMPLE_PART_COUNT} items; expected at least ${MIN_BUILT_KANJI_COUNT}`;
    reportError(file, WHOLE_FILE, message);
  }
}
