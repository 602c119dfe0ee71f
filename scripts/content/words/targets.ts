import { readFileSync } from "node:fs";

import type { TargetResult } from "../../target-report.ts";
import { stripReadingMarks } from "../../../core/src/catalogue/readings.ts";
import { OPENING_LENGTH } from "../checks/opening.ts";
import { type CompiledItem, listWords } from "../compile.ts";
import { JOYO_IDS, toOfficialForms } from "../sources/kanjidic.ts";
import { compareWithMinimum, compareWithMinPercent } from "../targets.ts";
import { parseTsv, splitList } from "../tsv.ts";

const MIN_SOUND_PART_COUNT = 550;
const MIN_OPENING_WORD_COUNT = 18;
const JLPT_COVERAGE_TARGETS = [
  { level: "5", minPercent: 92 },
  { level: "4", minPercent: 90 },
  { level: "3", minPercent: 80 },
];

function readReferenceTable<Column extends string>(file: string, columns: readonly Column[]) {
  return parseTsv(readFileSync(file), file, columns, (_file, entry, message) => {
    throw new Error(`${file}: ${entry}: ${message}`);
  });
}

export function measureWordTargets(path: readonly CompiledItem[]): TargetResult[] {
  const openingIds = path.slice(0, OPENING_LENGTH).map((item) => item.id);
  const openingWords = listWords(path).filter((word) =>
    word.kanjiIds.every((id) => openingIds.includes(id)),
  );
  const withSoundPart = path.filter((item) => item.soundPartId);
  return [
    compareWithMinimum("kanji with a sound part", withSoundPart.length, MIN_SOUND_PART_COUNT),
    compareWithMinimum(
      "words readable after the opening",
      openingWords.length,
      MIN_OPENING_WORD_COUNT,
    ),
  ];
}

/** Lists the main readings that the official table lacks. `file` has columns kanji and readings. */
export function measureOfficialReadings(
  items: readonly CompiledItem[],
  file: string,
): TargetResult[] {
  const officialReadingsById = new Map(
    readReferenceTable(file, ["kanji", "readings"]).map((row) => [
      toOfficialForms(row.kanji),
      splitList(row.readings, " "),
    ]),
  );
  const unofficialReadings = items.flatMap(({ id, mainReadings }) =>
    mainReadings
      .filter(({ text }) => !officialReadingsById.get(id)?.includes(stripReadingMarks(text)))
      .map(({ text }) => `${id} ${text}`),
  );
  return [
    {
      name: "unofficial main readings",
      measured: unofficialReadings.join(", ") || "none",
      target: "none",
      isMet: unofficialReadings.length === 0,
    },
  ];
}

/** Measures the share of each JLPT list that `items` teach. `file` has columns word and level. */
export function measureJlptCoverage(items: readonly CompiledItem[], file: string): TargetResult[] {
  const taughtTexts = new Set(listWords(items).map((word) => word.text));
  const joyoWords = readReferenceTable(file, ["word", "level"])
    .map((row) => ({ text: toOfficialForms(row.word), level: row.level }))
    .filter(({ text }) => text.match(/\p{Unified_Ideograph}/gu)?.every((id) => JOYO_IDS.has(id)));
  return JLPT_COVERAGE_TARGETS.map(({ level, minPercent }) => {
    const levelWords = joyoWords.filter((word) => word.level === level);
    const taughtWords = levelWords.filter((word) => taughtTexts.has(word.text));
    return compareWithMinPercent(
      `N${level} words taught`,
      taughtWords.length,
      levelWords.length,
      minPercent,
    );
  });
}
