import type { Kanji } from "../../core/src/catalogue/types.ts";
import { type Definition, type Definitions, getComponents } from "./definitions.ts";
import { findFreeIds, orderPath } from "./path-order.ts";
import type { Content } from "./read-content.ts";
import { createRelatedLookup } from "./related.ts";
import { createGlyphTest, readSourceFont } from "./sources/font-files.ts";
import {
  JOYO_IDS,
  readFrequencyRanks,
  readLookAlikePairs,
  readReadings,
} from "./sources/kanjidic.ts";
import { compileStory } from "./story-markup.ts";
import { chooseExampleWords, parseExampleWords } from "./words/example-words.ts";
import { rankReadings } from "./words/main-readings.ts";
import { indexWordsByCharacter } from "./words/vocabulary.ts";

/** An item before the two slow steps: the constellation layout and the rounding of strokes. */
export type CompiledItem = Omit<Kanji, "star">;

/** Derives each item's remaining fields, and returns the items in path order. */
export function compileItems(content: Content, definitions: Definitions): CompiledItem[] {
  const path = orderPath(definitions, content.openingIds, readFrequencyRanks());
  const freeIds = findFreeIds(definitions);
  const getRelatedIds = createRelatedLookup(path, [
    ...readLookAlikePairs(),
    ...content.lookAlikeGroups,
  ]);
  const readingsById = new Map([...JOYO_IDS].map((id) => [id, readReadings(id)]));
  const wordsByCharacter = indexWordsByCharacter(content.commonWords, readingsById);
  const glyphTests = [readSourceFont("KleeOne"), readSourceFont("NotoSansJP")].map(createGlyphTest);

  function compileItem(item: Definition, pathIndex: number): CompiledItem {
    const { id } = item;
    const commonWords = item.isRadical ? [] : (wordsByCharacter.get(id) ?? []);
    const exampleRow = content.examples.get(id);
    return {
      ...item,
      ...rankReadings(id, readingsById.get(id) ?? { on: [], kun: [] }, commonWords),
      ...compileStory(content.stories.get(id)?.story ?? "", getComponents(item, definitions)),
      ...getRelatedIds(item),
      strokeCount: item.strokes.length,
      pathOrder: pathIndex + 1,
      tier: freeIds.has(id) ? "free" : "paid",
      hasFontGlyph: glyphTests.every((hasGlyph) => hasGlyph(id)),
      words: exampleRow
        ? parseExampleWords(exampleRow.words)
        : chooseExampleWords(item, commonWords, definitions),
      formNote: content.notes.get(id)?.note || undefined,
    };
  }

  return path.map(compileItem);
}
