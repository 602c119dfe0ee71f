import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

import type { ReportError } from "./errors.ts";
import { CONTENT_FILES, STORY_DIRECTORY, WORD_FILES } from "./files.ts";
import { readTsvFile } from "./read-table.ts";
import { splitList, type TsvRow } from "./tsv.ts";
import { COMMON_WORD_COLUMNS, parseCommonWords } from "./words/common-words.ts";
import { parseVocabularyRow, VOCABULARY_COLUMNS } from "./words/vocabulary-rows.ts";

export type Content = ReturnType<typeof readContent>;

function indexByItem<Row extends TsvRow<"item">>(
  rows: readonly Row[],
  reportError: ReportError,
): Map<string, Row> {
  const rowsByItem = new Map<string, Row>();
  for (const row of rows) {
    const earlierRow = rowsByItem.get(row.item);
    if ([...row.item].length !== 1) {
      reportError(row.file, `line ${row.line}`, `item must be one character, not "${row.item}"`);
    } else if (earlierRow) {
      const message = `line ${row.line} repeats the item of ${earlierRow.file}, line ${earlierRow.line}`;
      reportError(row.file, row.item, message);
    } else {
      rowsByItem.set(row.item, row);
    }
  }
  return rowsByItem;
}

export function listStoryFiles(rootDirectory: string): string[] {
  const directory = path.join(rootDirectory, STORY_DIRECTORY);
  // A leading "." or "~" marks a text editor's lock or backup file.
  return (existsSync(directory) ? readdirSync(directory) : [])
    .filter((name) => /^[^.~].*\.tsv$/i.test(name))
    .sort()
    .map((name) => `${STORY_DIRECTORY}/${name}`);
}

/** Reads the tables of `content/` in `rootDirectory`. */
export function readContent(rootDirectory: string, reportError: ReportError) {
  function readTable<Column extends string>(file: string, columns: readonly Column[]) {
    return readTsvFile(rootDirectory, file, columns, reportError);
  }

  function readItemTable<Column extends string>(file: string, columns: readonly Column[]) {
    return indexByItem(readTable(file, ["item", ...columns]), reportError);
  }

  return {
    keywords: readItemTable(CONTENT_FILES.keywords, ["keyword", "meanings", "part_name"]),
    components: readItemTable(CONTENT_FILES.components, [
      "keyword",
      "meanings",
      "form_of",
      "strokes_from",
      "aliases",
    ]),
    parts: readItemTable(CONTENT_FILES.parts, ["parts"]),
    openingIds: [...readItemTable(CONTENT_FILES.opening, []).keys()],
    notes: readItemTable(CONTENT_FILES.notes, ["note"]),
    partNotes: readTable(CONTENT_FILES.partNotes, ["items", "note"]).map((row) => ({
      ...row,
      itemIds: splitList(row.items, " "),
    })),
    lookAlikeGroups: readTable(CONTENT_FILES.lookAlikes, ["group"]).map((row) =>
      splitList(row.group, " "),
    ),
    soundFamilies: readTable(CONTENT_FILES.soundParts, ["part", "reading", "kanji"]).map((row) => ({
      partId: row.part,
      reading: row.reading,
      kanjiIds: splitList(row.kanji, " "),
    })),
    vocabulary: indexByItem(
      WORD_FILES.flatMap((file) => readTable(file, VOCABULARY_COLUMNS)).map(parseVocabularyRow),
      reportError,
    ),
    irregularReadings: readTable(CONTENT_FILES.irregularReadings, ["text", "reading"]).map(
      ({ text, reading }) => ({ text, reading }),
    ),
    homographs: readTable(CONTENT_FILES.homographs, ["text", "reading"]),
    commonWords: parseCommonWords(
      readTable(CONTENT_FILES.commonWords, COMMON_WORD_COLUMNS),
      reportError,
    ),
    stories: indexByItem(
      listStoryFiles(rootDirectory).flatMap((file) => readTable(file, ["item", "story"])),
      reportError,
    ),
  };
}
