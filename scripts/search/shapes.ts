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

  function countShapes(itemIndex: number): ShapeCounts {
    if (countsByItem[itemIndex]) return countsByItem[itemIndex];
    // Stored before it is filled, so that two shapes may list each other.
    const counts: ShapeCounts = (countsByItem[itemIndex] = new Map());
    const { id, parts, formOfId = id } = items[itemIndex]!;
    // KanjiVG repeats a part whose strokes are not consecutive, so its repeats are not counted.
    for (const shape of toIndexes([id, formOfId, ...listStandardParts(id)])) counts.set(shape, 1);
    for (const split of [parts.map((part) => part.id), listedShapes.get(id) ?? []]) {
      for (const [shape, count] of sumShapes(split)) {
        counts.set(shape, Math.max(count, counts.get(shape) ?? 0));
      }
    }
    return counts;
  }

  const hosts = items.map(() => "");
  for (const hostIndex of items.keys()) {
    for (const [shape, count] of countShapes(hostIndex)) {
      hosts[shape] += packIntegers([hostIndex]).repeat(count);
    }
  }
  // Every item shows itself; only a part is also shown by another.
  return Object.fromEntries([...hosts.entries()].filter(([, packed]) => packed.length > 1));
}
