export { checkImportSize, ImportError, type ImportErrorCode } from "./validation.ts";
export { parseKanjiList, type ParsedImport, type ListColumn } from "./parser.ts";
export type { ImportedStory } from "./stories.ts";
