import { readFileSync } from "node:fs";

import { reportTargets } from "../../../bench/report.ts";
import { JLPT_LEVELS } from "../../../core/src/catalogue/types.ts";
import type { CompiledItem } from "../compile.ts";
import { ROOT_DIRECTORY } from "../files.ts";
import { measureLevelTargets, measureSplitLimits, measureTextCoverage } from "../targets.ts";
import { loadDraft } from "../tools/load-draft.ts";

const frequencyPath = process.argv[2];
const { items } = loadDraft(ROOT_DIRECTORY);

function countItems(predicate: (item: CompiledItem) => boolean): { count: number } {
  return { count: items.filter(predicate).length };
}

console.table({
  items: { count: items.length },
  "jōyō kanji": countItems((item) => !item.isRadical),
  ...Object.fromEntries(
    JLPT_LEVELS.map((level) => [`N${level} kanji`, countItems((item) => item.jlptLevel === level)]),
  ),
  "free items": countItems((item) => item.tier === "free"),
  "items with a story": countItems((item) => item.story !== ""),
  "items with look-alikes": countItems((item) => item.lookAlikeIds.length > 0),
  "items without a font glyph": countItems((item) => !item.hasFontGlyph),
  "kanji with two or more words": countItems((item) => item.words.length >= 2),
  "kanji with no word": countItems((item) => !item.isRadical && item.words.length === 0),
});

reportTargets([
  ...measureSplitLimits(items),
  ...measureLevelTargets(items),
  ...(frequencyPath ? measureTextCoverage(items, readFileSync(frequencyPath, "utf8")) : []),
]);
