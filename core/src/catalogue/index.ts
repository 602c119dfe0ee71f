export { getCatalogueIndex, loadCatalogue } from "./load.ts";
export { getPartName } from "./names.ts";
export {
  JLPT_LEVELS,
  type Catalogue,
  type JlptLevel,
  type Kanji,
  type KanjiSummary,
  type MainReading,
  type Word,
  type WordSegment,
} from "./types.ts";
export { getItems } from "./lookup.ts";
export { formatReading, formatRomaji, formatWordRomaji, stripReadingMarks } from "./readings.ts";
export {
  findSoundFamily,
  groupUsersBySound,
  selectSoundExamples,
  type SoundFamily,
} from "./sound-parts.ts";
export { getReadingInWord, type ReadingInWord } from "./words.ts";
