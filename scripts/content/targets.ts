import type { TargetResult } from "../target-report.ts";
import type { Definition } from "./definitions.ts";
import { findUncoveredStrokes } from "./part-notation.ts";
import { toOfficialForms } from "./sources/kanjidic.ts";

const MAX_COMPONENT_COUNT = 270;
const MAX_UNDIVIDED_KANJI_COUNT = 150;
const MIN_FULLY_COVERED_PERCENT = 97;
const MIN_THREE_PART_PERCENT = 95;

const LEVEL_TARGETS = [
  { level: 5, maxPathOrder: 185 },
  { level: 4, maxPathOrder: 470 },
  { level: 3, maxPathOrder: 1080 },
];
const TEXT_COVERAGE_TARGETS = [
  { itemCount: 250, minPercent: 40 },
  { itemCount: 500, minPercent: 59 },
  { itemCount: 1000, minPercent: 80 },
];

function compareWithMaximum(name: string, count: number, maximum: number): TargetResult {
  return { name, measured: String(count), target: `≤ ${maximum}`, isMet: count <= maximum };
}

export function compareWithMinimum(name: string, count: number, minimum: number): TargetResult {
  return { name, measured: String(count), target: `≥ ${minimum}`, isMet: count >= minimum };
}

export function compareWithMinPercent(
  name: string,
  count: number,
  total: number,
  minPercent: number,
): TargetResult {
  const percent = (count * 100) / total;
  return {
    name,
    measured: `${percent.toFixed(2)}%`,
    target: `≥ ${minPercent}%`,
    isMet: percent >= minPercent,
  };
}

/** Measures the limits that apply to the splits as a whole. */
export function measureSplitLimits(items: readonly Definition[]): TargetResult[] {
  const kanji = items.filter((item) => !item.isRadical);
  const divided = kanji.filter((item) => item.parts.length > 0);
  const fullyCovered = divided.filter((item) => findUncoveredStrokes(item).length === 0);
  const withFewParts = divided.filter((item) => item.componentIds.length <= 3);
  return [
    compareWithMaximum(
      "components that are not jōyō",
      items.length - kanji.length,
      MAX_COMPONENT_COUNT,
    ),
    compareWithMaximum("undivided kanji", kanji.length - divided.length, MAX_UNDIVIDED_KANJI_COUNT),
    compareWithMinPercent(
      "divided kanji with every stroke in a part",
      fullyCovered.length,
      divided.length,
      MIN_FULLY_COVERED_PERCENT,
    ),
    compareWithMinPercent(
      "divided kanji with three or fewer parts",
      withFewParts.length,
      divided.length,
      MIN_THREE_PART_PERCENT,
    ),
  ];
}

export function measureLevelTargets(
  path: readonly Pick<Definition, "jlptLevel">[],
): TargetResult[] {
  return LEVEL_TARGETS.map(({ level, maxPathOrder }) => {
    const lastPathOrder = path.findLastIndex((item) => item.jlptLevel === level) + 1;
    return compareWithMaximum(`N${level} done by item`, lastPathOrder, maxPathOrder);
  });
}

/** Measures how much of a text's kanji the path covers. `frequencyTsv` has "character, count" rows. */
export function measureTextCoverage(
  path: readonly Pick<Definition, "id">[],
  frequencyTsv: string,
): TargetResult[] {
  const rows = Array.from(
    frequencyTsv.matchAll(/^\s*(\S)\t(\d+)\s*?$/gmu),
    ([, character = "", count]) => ({
      id: toOfficialForms(character),
      count: Number(count),
    }),
  );
  if (rows.length === 0)
    throw new Error("The frequency file has no tab-separated character and count");
  const sumCounts = (selectedRows: typeof rows) =>
    selectedRows.reduce((sum, row) => sum + row.count, 0);

  return TEXT_COVERAGE_TARGETS.map(({ itemCount, minPercent }) => {
    const taughtIds = new Set(path.slice(0, itemCount).map((item) => item.id));
    const coveredCount = sumCounts(rows.filter((row) => taughtIds.has(row.id)));
    return compareWithMinPercent(
      `text covered by ${itemCount} items`,
      coveredCount,
      sumCounts(rows),
      minPercent,
    );
  });
}
