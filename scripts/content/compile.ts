import type { Kanji, Word } from "../../core/src/catalogue/types.ts";
import { type Definition, type Definitions, getComponents } from "./definitions.ts";
import { groupByKeys } from "./group-by.ts";
import { findFreeIds, orderPath, rankKanjiByWords } from "./path-order.ts";
import type { Content } from "./read-content.ts";
import { createRelatedLookup } from "./related.ts";
import { createGlyphTest, readSourceFont } from "./sources/font-files.ts";
import { readFrequencyRanks, readLookAlikePairs } from "./sources/kanjidic.ts";
import { compileStory } from "./story-markup.ts";
import { compileWords } from "./words/compile-words.ts";
import { compileReadings } from "./words/main-readings.ts";

/** An item before the slow steps: the constellation layout, its rivals and the rounding of strokes. */
export type CompiledItem = Omit<Kanji, "star" | "rivals">;

/** Derives each item's remaining fields, and returns the items in path order. */
export function compileItems(content: Content, definitions: Definitions): CompiledItem[] {
  const wordsById = compileWords(content);
  const path = orderPath(definitions, content.openingIds, {
    frequency: readFrequencyRanks(),
    everyday: rankKanjiByWords([...wordsById.values()]),
  });
  const freeIds = findFreeIds(definitions);
  const getRelatedIds = createRelatedLookup(path, [
    ...readLookAlikePairs(),
    ...content.lookAlikeGroups,
  ]);
  const soundFamiliesById = groupByKeys(content.soundFamilies, (family) => family.kanjiIds);
  const partNotesById = groupByKeys(content.partNotes, (row) => row.itemIds);
  const glyphTests = [readSourceFont("KleeOne"), readSourceFont("NotoSansJP")].map(createGlyphTest);

  function compileItem(item: Definition, pathIndex: number): CompiledItem {
    const { id } = item;
    const vocabularyRow = content.vocabulary.get(id);
    const words = vocabularyRow?.words.flatMap((entry) => wordsById.get(entry.id) ?? []) ?? [];
    const soundFamily = soundFamiliesById.get(id)?.[0];
    return {
      ...item,
      ...compileReadings(vocabularyRow, words),
      ...compileStory(content.stories.get(id)?.story ?? "", getComponents(item, definitions)),
      ...getRelatedIds(item),
      strokeCount: item.strokes.length,
      pathOrder: pathIndex + 1,
      tier: freeIds.has(id) ? "free" : "paid",
      hasFontGlyph: glyphTests.every((hasGlyph) => hasGlyph(id)),
      words,
      soundPartId: soundFamily?.partId,
      soundPartReading: soundFamily?.reading,
      formNote: content.notes.get(id)?.note || undefined,
      partNote: partNotesById
        .get(id)
        ?.map((row) => row.note)
        .join(" "),
    };
  }

  return path.map(compileItem);
}

/** Returns the distinct words of `items`, by rank. */
export function listWords(items: readonly Pick<Kanji, "words">[]): Word[] {
  return [...new Set(items.flatMap((item) => item.words))].sort((a, b) => a.rank - b.rank);
}
