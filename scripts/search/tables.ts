import { MAX_ENTRY_ITEM_COUNT } from "../../core/src/search/entries.ts";
import { WORD_CLASSES } from "../../core/src/search/words/types.ts";
import { type ContentError, createErrorLog, type ReportError } from "../content/errors.ts";
import { groupByKeys } from "../content/group-by.ts";
import { readTsvFile } from "../content/read-table.ts";
import { splitList, type TsvRow } from "../content/tsv.ts";
import { SEARCH_TABLES, type SearchColumn, type SearchTableName } from "./files.ts";

export type SearchTables = { [Name in SearchTableName]: TsvRow<SearchColumn<Name>>[] };

const READING = /^[ぁ-ゖァ-ヺー]+$/;
const IRREGULAR_COUNT = /^(?:\d+|\*\d)=[ぁ-ゖ]+$/;

/** Checks the tables that are not extracted from a source. */
function checkTables(
  tables: SearchTables,
  itemsById: ReadonlyMap<string, unknown>,
  reportError: ReportError,
): void {
  function check(isValid: boolean, row: TsvRow<never>, message: string): void {
    if (!isValid) reportError(row.file, `line ${row.line}`, message);
  }

  function checkItems(row: TsvRow<never>, ids: readonly string[]): void {
    for (const id of ids) check(itemsById.has(id), row, `"${id}" is not a kanji or a component`);
    check(
      ids.length <= MAX_ENTRY_ITEM_COUNT,
      row,
      `expected at most ${MAX_ENTRY_ITEM_COUNT} items`,
    );
  }

  for (const row of [...tables.everyday, ...tables.kanaWords, ...tables.names]) {
    check(/^\S+$/.test(row.word), row, "expected a word without spaces");
    check(READING.test(row.reading), row, `reading must be kana, not "${row.reading}"`);
  }
  for (const row of [...tables.everyday, ...tables.topics]) {
    check(row.english !== "", row, "english must not be empty");
  }
  for (const row of tables.kanaWords) {
    const isKnownClass = WORD_CLASSES.some((wordClass) => wordClass === row.class);
    check(isKnownClass, row, `class must be one of ${WORD_CLASSES.join(", ")}, not "${row.class}"`);
  }
  for (const row of tables.counters) {
    for (const count of splitList(row.irregular, " ")) {
      check(IRREGULAR_COUNT.test(count), row, `expected 1=ひとり or *4=よにん, not "${count}"`);
    }
  }
  for (const row of tables.topics) checkItems(row, splitList(row.kanji, " "));
  for (const row of tables.shapes) checkItems(row, [row.item, ...splitList(row.shapes, " ")]);

  const readingsByWord = groupByKeys(tables.dictionary, (row) => [row.word]);
  for (const row of tables.preferredReadings) {
    // An affix may have a reading that the dictionary lacks.
    const isKnown = (readingsByWord.get(row.word.replace("〜", "")) ?? []).some(
      ({ word, reading }) => word !== row.word || row.reading === "" || row.reading === reading,
    );
    check(isKnown, row, `${SEARCH_TABLES.dictionary.file} has no ${row.word} ${row.reading}`);
  }
}

/** Reads and checks `content/search/` in `rootDirectory`. */
export function loadSearchTables(
  rootDirectory: string,
  itemsById: ReadonlyMap<string, unknown>,
): { tables: SearchTables; errors: ContentError[] } {
  const { errors, reportError } = createErrorLog();
  const tables = Object.fromEntries(
    Object.entries(SEARCH_TABLES).map(([name, { file, columns }]) => [
      name,
      readTsvFile(rootDirectory, file, columns, reportError),
    ]),
  ) as unknown as SearchTables;
  // Without items, the content's own errors are the cause of whatever a check would find.
  if (itemsById.size > 0) checkTables(tables, itemsById, reportError);
  return { tables, errors };
}
