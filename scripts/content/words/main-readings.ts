import { stripReadingMarks } from "../../../core/src/catalogue/readings.ts";
import type { Kanji } from "../../../core/src/catalogue/types.ts";
import type { Readings } from "../sources/kanjidic.ts";
import { listContinuativeForms, listVoicedForms } from "./align-reading.ts";
import type { AlignedWord } from "./vocabulary.ts";

type RankedReadings = Pick<
  Kanji,
  "onReadings" | "kunReadings" | "mainOnReadingCount" | "mainKunReadingCount"
>;

/** Drops prefix and suffix hyphens, and repeats that differ only in where the okurigana starts. */
function cleanReadings(readings: readonly string[]): string[] {
  const readingsBySound = new Map<string, string>();
  for (const reading of readings) {
    const sound = stripReadingMarks(reading);
    if (!readingsBySound.has(sound)) readingsBySound.set(sound, reading.replaceAll("-", ""));
  }
  return [...readingsBySound.values()];
}

function removeDerivedForms(kunReadings: readonly string[]): string[] {
  const nounForms = kunReadings.flatMap(listContinuativeForms);
  const voicedForms = [...kunReadings, ...nounForms].flatMap(listVoicedForms);
  return kunReadings.filter(
    (reading) => !nounForms.includes(reading) && !voicedForms.includes(reading),
  );
}

/** Puts the main readings first: the first on-reading, and those that `words` use. */
export function rankReadings(
  id: string,
  readings: Readings,
  words: readonly AlignedWord[],
): RankedReadings {
  const usedReadings = new Set(
    words.filter((word) => !word.isUsuallyKana).map((word) => word.alignment?.get(id)),
  );
  const mainOn = cleanReadings(
    readings.on.filter((reading, index) => index === 0 || usedReadings.has(reading)),
  );
  const usedKun = removeDerivedForms(
    cleanReadings(readings.kun.filter((reading) => usedReadings.has(reading))),
  );
  const mainKun =
    mainOn.length + usedKun.length > 0 ? usedKun : cleanReadings(readings.kun).slice(0, 1);
  return {
    onReadings: cleanReadings([...mainOn, ...readings.on]),
    kunReadings: cleanReadings([...mainKun, ...readings.kun]),
    mainOnReadingCount: mainOn.length,
    mainKunReadingCount: mainKun.length,
  };
}
