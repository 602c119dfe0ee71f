import joyoKanji from "joyo-kanji";
import kanjidic from "kanji";

import { JLPT_LEVELS, type JlptLevel } from "../../../core/src/catalogue/types.ts";

export const JOYO_IDS: ReadonlySet<string> = new Set(joyoKanji.kanji);

/** The official list has the key where dictionaries and keyboards have the value. */
export const COMMON_FORMS: ReadonlyMap<string, string> = new Map([
  ["𠮟", "叱"],
  ["塡", "填"],
  ["剝", "剥"],
  ["頰", "頬"],
]);

/** Respells `text` with the official list's characters. */
export function toOfficialForms(text: string): string {
  let result = text;
  for (const [id, commonForm] of COMMON_FORMS) result = result.replaceAll(commonForm, id);
  return result;
}

export function readJlptLevels(): Map<string, JlptLevel> {
  return new Map(
    JLPT_LEVELS.flatMap((level) =>
      kanjidic.jlpt[`n${level}`]().map((character) => [toOfficialForms(character), level] as const),
    ),
  );
}

/** Returns one-based newspaper frequency ranks. Rare kanji have none. */
export function readFrequencyRanks(): Map<string, number> {
  return new Map(
    kanjidic.freq.list().map((character, index) => [toOfficialForms(character), index + 1]),
  );
}

export function readLookAlikePairs(): string[][] {
  return Object.entries(kanjidic.related.lookalikes()).flatMap(([character, others]) =>
    others.map((other) => [character, other].map(toOfficialForms)),
  );
}

/** Returns a jōyō kanji's readings in KANJIDIC's notation: キュウ, やす.む, なま-, -び. */
export function readReadings(id: string): string[] {
  const { on, kun } = kanjidic.readings(COMMON_FORMS.get(id) ?? id);
  // A katakana kun-reading is an obsolete unit name, such as シリング for 志.
  return [...on, ...kun.filter((reading) => !/[ァ-ヶ]/.test(reading))];
}
