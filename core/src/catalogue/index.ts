export { getCatalogueIndex, loadCatalogue } from "./load.ts";
export { getPartName } from "./names.ts";
export {
  JLPT_LEVELS,
  type Catalogue,
  type ExampleWord,
  type JlptLevel,
  type Kanji,
  type KanjiSummary,
} from "./types.ts";
export { getItems } from "./lookup.ts";
export { formatRomaji, stripReadingMarks } from "./readings.ts";
