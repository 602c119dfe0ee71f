import summariesJson from "../../data/catalogue-index.js";
import {
  decodeKanji,
  decodeSummary,
  decodeWord,
  type DetailRow,
  type SummaryRow,
  type WordRow,
} from "./rows.ts";
import type { Catalogue, CatalogueIndex } from "./types.ts";

let catalogueIndex: CatalogueIndex | undefined;
let cataloguePromise: Promise<Catalogue> | undefined;

function indexById<Value extends { id: string }>(values: readonly Value[]): Map<string, Value> {
  const valuesById = new Map<string, Value>();
  for (const value of values) valuesById.set(value.id, value);
  return valuesById;
}

function parseCatalogueIndex(): CatalogueIndex {
  const items = (JSON.parse(summariesJson) as SummaryRow[]).map(decodeSummary);
  return { items, itemsById: indexById(items) };
}

/** Returns every item's summary. The first call parses them. */
export function getCatalogueIndex(): CatalogueIndex {
  catalogueIndex ??= parseCatalogueIndex();
  return catalogueIndex;
}

async function importCatalogue(): Promise<Catalogue> {
  const { default: data } = await import("../../data/catalogue-details.js");
  const detailRows = JSON.parse(data.detailsJson) as DetailRow[];
  const strokeRows = JSON.parse(data.strokesJson) as string[][];
  const words = (JSON.parse(data.wordsJson) as WordRow[]).map(decodeWord);
  const items = getCatalogueIndex().items.map((summary, index) => {
    const detailRow = detailRows[index];
    const strokes = strokeRows[index];
    if (!detailRow || !strokes) throw new Error(`The dataset has no details for ${summary.id}`);
    return decodeKanji(summary, detailRow, strokes, words);
  });
  const idsByVariant = new Map(JSON.parse(data.variantsJson) as [string, string][]);
  return { items, itemsById: indexById(items), words, wordsById: indexById(words), idsByVariant };
}

/** Loads the full dataset once. On the web it is a download, so a failure is not memoised. */
export function loadCatalogue(): Promise<Catalogue> {
  cataloguePromise ??= importCatalogue().catch((error: unknown) => {
    cataloguePromise = undefined;
    throw error;
  });
  return cataloguePromise;
}
