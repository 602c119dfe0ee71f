import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";

import { reportTargets } from "../../target-report.ts";
import { JLPT_LEVELS } from "../../../core/src/catalogue/types.ts";
import { type CompiledItem, listWords } from "../compile.ts";
import { ROOT_DIRECTORY } from "../files.ts";
import { measureLevelTargets, measureSplitLimits, measureTextCoverage } from "../targets.ts";
import { loadDraft } from "../tools/load-draft.ts";
import {
  measureJlptCoverage,
  measureOfficialReadings,
  measureWordTargets,
} from "../words/targets.ts";

const {
  values: paths,
  positionals: [frequencyPath],
} = parseArgs({
  options: { readings: { type: "string" }, "jlpt-words": { type: "string" } },
  allowPositionals: true,
});
const { items } = loadDraft(ROOT_DIRECTORY);
const mainReadings = items.flatMap((item) => item.mainReadings);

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
  words: { count: listWords(items).length },
  "main readings": { count: mainReadings.length },
  "main readings without a word": { count: mainReadings.filter(({ word }) => !word).length },
});

reportTargets([
  ...measureSplitLimits(items),
  ...measureLevelTargets(items),
  ...(frequencyPath ? measureTextCoverage(items, readFileSync(frequencyPath, "utf8")) : []),
  ...measureWordTargets(items),
  ...(paths.readings ? measureOfficialReadings(items, paths.readings) : []),
  ...(paths["jlpt-words"] ? measureJlptCoverage(items, paths["jlpt-words"]) : []),
]);
