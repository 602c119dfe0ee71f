import type { Definitions } from "../definitions.ts";
import type { ReportError } from "../errors.ts";
import { CONTENT_FILES } from "../files.ts";
import type { Content } from "../read-content.ts";

/** Checks that each sound part is a component of its kanji, and predicts a main on reading. */
export function checkSoundParts(
  { soundFamilies, vocabulary }: Pick<Content, "soundFamilies" | "vocabulary">,
  definitions: Definitions,
  reportError: ReportError,
): void {
  const file = CONTENT_FILES.soundParts;
  const listedIds = new Set<string>();
  for (const { partId, reading, kanjiIds } of soundFamilies) {
    const hasMainReading = (id: string) => vocabulary.get(id)?.mainReadings.includes(reading);
    if (!/^[ァ-ヴ]+$/.test(reading)) {
      reportError(file, partId, `reading must be one on reading in katakana, not "${reading}"`);
      continue;
    }
    if (kanjiIds.length < (hasMainReading(partId) ? 1 : 2)) {
      reportError(file, partId, `${reading} must be shared by two kanji, counting the part itself`);
    }
    for (const id of kanjiIds) {
      if (listedIds.has(id)) reportError(file, partId, `${id} already has a sound part`);
      listedIds.add(id);
      if (!definitions.get(id)?.componentIds.includes(partId)) {
        reportError(file, partId, `is not a direct part of ${id}`);
      } else if (!hasMainReading(id)) {
        reportError(file, partId, `${reading} is not a main reading of ${id}`);
      }
    }
  }
}
