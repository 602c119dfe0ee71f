import type { Catalogue } from "../catalogue/types.ts";
import { getCellKind, hasKanji, normalizeCell } from "./cells.ts";
import { isColumnOfKind } from "./columns.ts";
import { normalizeTitle } from "./header.ts";
import { sampleRows } from "./rows.ts";
import { parseStory, type ImportedStory } from "./stories.ts";
import { parseTable, type Table } from "./table.ts";
import { checkImportText } from "./validation.ts";
import { createWeakCardTest } from "./weak-cards.ts";

const EXAMPLE_COUNT = 6;

export interface ListColumn {
  /** Zero-based. */
  index: number;
  /** Empty without a header. */
  title: string;
  examples: string[];
  /** Sentences hold kanji that their cards do not test. */
  hasSentences: boolean;
  isSelected: boolean;
}

export interface ParsedImport {
  /** The distinct jōyō kanji of the selected columns, in order of appearance. */
  kanjiIds: string[];
  /** The default choice: `kanjiIds` without those that occur only on weak cards. */
  selectedIds: string[];
  rowCount: number;
  /** The columns that hold kanji. Empty when the text has no columns. */
  columns: ListColumn[];
  stories: ImportedStory[];
}

/**
 * Reads prose, a list, a spreadsheet or a flashcard export. `columnIndexes` overrides the detected
 * columns. Throws ImportError when `text` is too large or was not UTF-8.
 */
export function parseKanjiList(
  text: string,
  catalogue: Catalogue,
  columnIndexes?: readonly number[],
): ParsedImport {
  checkImportText(text);
  const table = parseTable(text);
  const isWeakCard = createWeakCardTest(table.header);
  const storyIndex = table.header.findIndex((title) => /^(my)?story$/.test(normalizeTitle(title)));

  const cards = table.groups.flatMap(({ rows, keyIndexes }) =>
    rows.map((row) => {
      const key = (columnIndexes ?? keyIndexes).map((index) => normalizeCell(row[index])).join(" ");
      return { row, key, ids: extractKanjiIds(key, catalogue) };
    }),
  );
  const stories = cards.flatMap(({ row, key, ids: [id] }) =>
    id && row[storyIndex] && getCellKind(key) === "kanji"
      ? (parseStory(id, row[storyIndex]) ?? [])
      : [],
  );
  return {
    kanjiIds: [...new Set(cards.flatMap(({ ids }) => ids))],
    selectedIds: [...new Set(cards.flatMap(({ row, ids }) => (isWeakCard(row) ? [] : ids)))],
    rowCount: cards.length,
    columns: describeColumns(table, columnIndexes),
    stories: [...new Map(stories.map((story) => [story.kanjiId, story])).values()],
  };
}

function extractKanjiIds(text: string, { itemsById, idsByVariant }: Catalogue): string[] {
  return Array.from(new Set(text), (character) => idsByVariant.get(character) ?? character).filter(
    (id) => itemsById.get(id)?.isRadical === false,
  );
}

function describeColumns(
  { header, columnIndexes, groups }: Table,
  selectedIndexes: readonly number[] = groups.flatMap(({ keyIndexes }) => keyIndexes),
): ListColumn[] {
  if (columnIndexes.length < 2) return [];
  const sample = groups.flatMap(({ rows }) => [
    ...rows.slice(0, EXAMPLE_COUNT),
    ...sampleRows(rows),
  ]);
  return columnIndexes.flatMap((index) => {
    const cells = sample.map((row) => normalizeCell(row[index])).filter(hasKanji);
    if (cells.length === 0) return [];
    return {
      index,
      title: normalizeCell(header[index]),
      examples: [...new Set(cells)].slice(0, EXAMPLE_COUNT),
      hasSentences: isColumnOfKind("text", sample, index),
      isSelected: selectedIndexes.includes(index),
    };
  });
}
