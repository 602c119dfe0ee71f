import type { Kanji, PartOccurrence } from "../../core/src/catalogue/types.ts";
import type { ReportError } from "./errors.ts";
import { CONTENT_FILES } from "./files.ts";
import { parsePartNotation, selectStrokes } from "./part-notation.ts";
import type { Content } from "./read-content.ts";
import { COMMON_FORMS, JOYO_IDS, readJlptLevels } from "./sources/kanjidic.ts";
import { readStrokePaths } from "./sources/kanjivg.ts";
import { fitStrokesToBox } from "./stroke-paths.ts";
import { splitList } from "./tsv.ts";

/** An item's names and structure, from which its other fields are derived. */
export type Definition = Pick<
  Kanji,
  | "id"
  | "keyword"
  | "partName"
  | "meanings"
  | "aliases"
  | "jlptLevel"
  | "isRadical"
  | "formOfId"
  | "strokes"
  | "parts"
  | "componentIds"
>;

export type Definitions = ReadonlyMap<string, Definition>;

function readOwnStrokes(id: string, reportError: ReportError): string[] {
  const strokes = readStrokePaths(id);
  if (strokes.length === 0) {
    reportError(
      CONTENT_FILES.components,
      id,
      "cannot be drawn: KanjiVG lacks it; set strokes_from",
    );
  }
  return strokes;
}

function cutOutStrokes(id: string, notation: string, reportError: ReportError): string[] {
  const [source, ...extraSources] = parsePartNotation(notation) ?? [];
  if (!source || extraSources.length > 0) {
    reportError(
      CONTENT_FILES.components,
      id,
      `strokes_from must be like "左:1-2", not "${notation}"`,
    );
    return [];
  }
  const sourceStrokes = readStrokePaths(source.id);
  const strokes = selectStrokes(sourceStrokes, source.strokeIndexes);
  if (strokes.length < source.strokeIndexes.length) {
    const message = `strokes_from is "${notation}", but ${source.id} has ${sourceStrokes.length} strokes`;
    reportError(CONTENT_FILES.components, id, message);
    return [];
  }
  return fitStrokesToBox(strokes);
}

function readParts(id: string, content: Content, reportError: ReportError): PartOccurrence[] {
  const row = content.parts.get(id);
  if (!row) {
    reportError(CONTENT_FILES.parts, id, "missing row; leave parts empty for an undivided item");
    return [];
  }
  const parts = parsePartNotation(row.parts);
  if (!parts) reportError(row.file, id, `parts must be like "木:1,6-8 日:2-5", not "${row.parts}"`);
  return parts ?? [];
}

/** Returns a definition for each jōyō kanji and each component, in code point order. */
export function defineItems(content: Content, reportError: ReportError): Definitions {
  const jlptLevels = readJlptLevels();

  function defineItem(id: string): Definition {
    const isRadical = !JOYO_IDS.has(id);
    const kanjiRow = isRadical ? undefined : content.keywords.get(id);
    const componentRow = isRadical ? content.components.get(id) : undefined;
    const { keyword = "", meanings = "" } = kanjiRow ?? componentRow ?? {};
    const parts = readParts(id, content, reportError).sort(
      (a, b) => Math.min(...a.strokeIndexes) - Math.min(...b.strokeIndexes),
    );
    return {
      id,
      keyword,
      partName:
        kanjiRow?.part_name && kanjiRow.part_name !== keyword ? kanjiRow.part_name : undefined,
      meanings: [...new Set([keyword, ...splitList(meanings, ";")])],
      aliases: splitList(componentRow?.aliases ?? COMMON_FORMS.get(id) ?? "", " "),
      jlptLevel: jlptLevels.get(id) ?? null,
      isRadical,
      formOfId: componentRow?.form_of || undefined,
      strokes: componentRow?.strokes_from
        ? cutOutStrokes(id, componentRow.strokes_from, reportError)
        : readOwnStrokes(id, reportError),
      parts,
      componentIds: [...new Set(parts.map((part) => part.id))],
    };
  }

  // Sorted, so that the order of a table's rows never changes the dataset.
  const ids = [...new Set([...JOYO_IDS, ...content.components.keys()])].sort();
  return new Map(ids.map((id) => [id, defineItem(id)]));
}

/** Returns the direct components of `item`, skipping any id that `itemsById` lacks. */
export function getComponents<Item>(
  item: Pick<Definition, "componentIds">,
  itemsById: ReadonlyMap<string, Item>,
): Item[] {
  return item.componentIds.flatMap((id) => itemsById.get(id) ?? []);
}

/** Returns the file that holds the item's keyword and meanings. */
export function getNamingFile(item: Definition): string {
  return item.isRadical ? CONTENT_FILES.components : CONTENT_FILES.keywords;
}
