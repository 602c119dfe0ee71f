import summariesJson from "../../data/catalogue-index.js";
import { decodeKanji, decodeSummary, type DetailRow, type SummaryRow } from "./rows.ts";
import type { Catalogue, CatalogueIndex, KanjiSummary } from "./types.ts";

let catalogueIndex: CatalogueIndex | undefined;
let cataloguePromise: Promise<Catalogue> | undefined;

function createCatalogue<Item extends KanjiSummary>(items: Item[]): Catalogue<Item> {
  const itemsById = new Map<string, Item>();
  for (const item of items) itemsById.set(item.id, item);
  return { items, itemsById };
}

/** Returns every item's summary. The first call parses them. */
export function getCatalogueIndex(): CatalogueIndex {
  catalogueIndex ??= createCatalogue(
    (JSON.parse(summariesJson) as SummaryRow[]).map(decodeSummary),
  );
  return catalogueIndex;
}

async function importCatalogue(): Promise<Catalogue> {
  const { default: data } = await import("../../data/catalogue-details.js");
  const detailRows = JSON.parse(data.detailsJson) as DetailRow[];
  const strokeRows = JSON.parse(data.strokesJson) as string[][];
  return createCatalogue(
    getCatalogueIndex().items.map((summary, index) => {
      const detailRow = detailRows[index];
      const strokes = strokeRows[index];
      if (!detailRow || !strokes) throw new Error(`The dataset has no details for ${summary.id}`);
      return decodeKanji(summary, detailRow, strokes);
    }),
  );
}

/** Loads the full dataset once. On the web it is a download, so a failure is not memoised. */
export function loadCatalogue(): Promise<Catalogue> {
  cataloguePromise ??= importCatalogue().catch((error: unknown) => {
    cataloguePromise = undefined;
    throw error;
  });
  return cataloguePromise;
}
