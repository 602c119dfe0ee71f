export { checkImportSize, ImportError, type ImportErrorCode } from "./validation.ts";
export { parseKanjiList, type KanjiList, type ListColumn } from "./kanji-list.ts";
export type { ImportedStory } from "./stories.ts";
