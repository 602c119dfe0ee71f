import kanjidic from "kanji";

import type { Kanji } from "../../core/src/catalogue/types.ts";
import { packIntegers } from "../../core/src/search/packed-integers.ts";
import { COMMON_FORMS } from "../content/sources/kanjidic.ts";
import { splitList } from "../content/tsv.ts";
import type { SearchRow } from "./files.ts";

/** How many times each item, by index, can be seen in another. */
type ShapeCounts = Map<number, number>;

interface BreakdownNode {
  element?: string;
  g?: BreakdownNode[];
}

function listElements({ element, g: children = [] }: BreakdownNode): string[] {
  return [...(element ? [element] : []), ...children.flatMap(listElements)];
}

/** Returns the parts of `id` at every depth in KanjiVG's breakdown. */
function listStandardParts(id: string): string[] {
  const character = COMMON_FORMS.get(id) ?? id;
  // The package throws for a character outside the Basic Multilingual Plane.
  return character.length > 1 ? [] : listElements(kanjidic.kanjiTree(character) ?? {});
}

/** Each of `views` describes the same strokes, so the highest count of a shape is its count. */
function mergeCounts(views: readonly ShapeCounts[]): ShapeCounts {
  return new Map(views.flatMap((counts) => [...counts]).sort((a, b) => a[1] - b[1]));
}

/**
 * Lists, for each part, the items in which a learner can see it: by our own split, by the standard
 * breakdown, by the table of shapes, or as the base form of one of those (食 in 飲).
 */
export function indexHostsByShape(
  items: readonly Kanji[],
  itemIndexesByCharacter: Record<string, number>,
  shapeRows: readonly SearchRow<"shapes">[],
): Record<number, string> {
  const listedShapes = new Map(shapeRows.map((row) => [row.item, splitList(row.shapes, " ")]));
  const toIndexes = (ids: readonly string[]) =>
    ids.flatMap((id) => itemIndexesByCharacter[id] ?? []);
  const countsByItem: ShapeCounts[] = [];

  function sumShapes(ids: readonly string[]): ShapeCounts {
    const sums: ShapeCounts = new Map();
    for (const [shape, count] of toIndexes(ids).flatMap((index) => [...countShapes(index)])) {
      sums.set(shape, count + (sums.get(shape) ?? 0));
    }
    return sums;
  }

  /** Returns the shapes that an item shows when it is a part of another. */
  function countShapes(itemIndex: number): ShapeCounts {
    if (countsByItem[itemIndex]) return countsByItem[itemIndex];
    // Stored before it is known, so that two shapes may list each other.
    countsByItem[itemIndex] = new Map();
    const { id, parts, isRadical, formOfId = id } = items[itemIndex]!;
    // KanjiVG repeats a part whose strokes are not consecutive, so its repeats are not counted.
    const singleShapes = toIndexes([id, formOfId, ...listStandardParts(id)]);
    return (countsByItem[itemIndex] = mergeCounts([
      new Map(singleShapes.map((shape) => [shape, 1])),
      sumShapes(parts.map((part) => part.id)),
      // A kanji inside another is seen whole: the 十 of 木 is not a shape of 休.
      sumShapes((isRadical && listedShapes.get(id)) || []),
    ]));
  }

  const hosts = items.map(() => "");
  for (const [hostIndex, { id }] of items.entries()) {
    const counts = mergeCounts([countShapes(hostIndex), sumShapes(listedShapes.get(id) ?? [])]);
    for (const [shape, count] of counts) {
      hosts[shape] += packIntegers([hostIndex]).repeat(count);
    }
  }
  // Every item shows itself; only a part is also shown by another.
  return Object.fromEntries([...hosts.entries()].filter(([, packed]) => packed.length > 1));
}
