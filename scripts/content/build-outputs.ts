import type { Kanji } from "../../core/src/catalogue/types.ts";
import { encodeTemplates } from "../../core/src/search/drawn/templates.ts";
import { computeStarPositions } from "../constellation/layout.ts";
import { buildSearchData, listShownCharacters } from "../search/build-index.ts";
import type { SearchTables } from "../search/tables.ts";
import { listKanjiVariants } from "../search/variants.ts";
import { findRivals } from "../writing/rivals.ts";
import { type CompiledItem, compileItems, listWords } from "./compile.ts";
import type { Definitions } from "./definitions.ts";
import { encodeDetails, encodeSummary, encodeWord } from "./encode.ts";
import { buildFonts } from "./fonts.ts";
import { createDataModule, type OutputFile } from "./output-files.ts";
import type { Content } from "./read-content.ts";
import { compactStrokePath } from "./stroke-paths.ts";

function finalizeItems(items: readonly CompiledItem[]): Kanji[] {
  const starsById = computeStarPositions(items);
  const rivalsById = findRivals(items);
  return items.map((item) => {
    const star = starsById.get(item.id);
    if (!star) throw new Error(`The constellation layout has no position for ${item.id}`);
    const rivals = rivalsById.get(item.id) ?? [];
    return { ...item, star, rivals, strokes: item.strokes.map(compactStrokePath) };
  });
}

/** Returns every file that the app bundles: the data modules and the fonts. */
export async function buildOutputs(
  content: Content,
  definitions: Definitions,
  searchTables: SearchTables,
): Promise<OutputFile[]> {
  const items = finalizeItems(compileItems(content, definitions));
  const words = listWords(items);
  const search = buildSearchData(items, words, searchTables);
  return [
    createDataModule("catalogue-index", JSON.stringify(items.map(encodeSummary))),
    createDataModule("catalogue-details", {
      detailsJson: JSON.stringify(items.map(encodeDetails)),
      strokesJson: JSON.stringify(items.map((item) => item.strokes)),
      wordsJson: JSON.stringify(words.map(encodeWord)),
      variantsJson: JSON.stringify(listKanjiVariants(items, searchTables.variants)),
    }),
    createDataModule("search-index", search.index),
    createDataModule("dictionary", search.dictionary),
    createDataModule("drawn-templates", encodeTemplates(items)),
    ...(await buildFonts(items, listShownCharacters(search))),
  ];
}
