import type { Catalogue } from "../catalogue/types.ts";

/** The parts that one typed character or name stands for, such as 水 and 氵 for "water". */
export interface PartChoice {
  /** The first `literalCount` are what was typed; the rest are other forms and look-alikes. */
  partIndexes: number[];
  literalCount: number;
}

/**
 * An item's part tree, flattened: the item itself, then its parts at every depth. A mask has one
 * bit for each leaf that a node covers. No kanji has over 29 strokes, so 32 bits are enough.
 */
interface PartTree {
  partIndexes: number[];
  masks: number[];
  /** The masks of the direct parts, and of the strokes that belong to none. */
  pieceMasks: number[];
}

export type PartTreeLookup = (itemIndex: number) => PartTree;

export function combineMasks(masks: readonly number[]): number {
  return masks.reduce((combined, mask) => combined | mask, 0);
}

/** Returns a function that builds each item's tree on first use. */
export function createPartTreeLookup(
  itemsById: Catalogue["itemsById"],
  itemIds: readonly string[],
  itemIndexesByCharacter: Record<string, number>,
): PartTreeLookup {
  function buildTree(rootId: string): PartTree {
    const partIndexes: number[] = [];
    const masks: number[] = [];
    let leafCount = 0;

    /** Adds a node and its descendants. Returns the masks of its pieces. */
    function addNode(id: string): number[] {
      const { parts, strokeCount } = itemsById.get(id)!;
      const node = partIndexes.push(itemIndexesByCharacter[id]!) - 1;
      const pieceMasks = parts.map((part) => combineMasks(addNode(part.id)));
      const partStrokeCount = parts.reduce((sum, part) => sum + part.strokeIndexes.length, 0);
      if (partStrokeCount < strokeCount) pieceMasks.push(1 << leafCount++);
      masks[node] = combineMasks(pieceMasks);
      return pieceMasks;
    }

    return { pieceMasks: addNode(rootId), partIndexes, masks };
  }

  const trees = new Array<PartTree | undefined>(itemIds.length);
  return (itemIndex) => (trees[itemIndex] ??= buildTree(itemIds[itemIndex]!));
}

/**
 * Assigns each choice a node of `tree` that overlaps no other, so that 木 木 needs two trees.
 * Returns the node indexes in the order of `choices`, or undefined when there is no assignment.
 */
export function assignNodes(
  tree: PartTree,
  choices: readonly PartChoice[],
  choiceIndex = 0,
  usedMask = 0,
): number[] | undefined {
  const choice = choices[choiceIndex];
  if (!choice) return [];
  for (const partIndex of choice.partIndexes) {
    let node = tree.partIndexes.indexOf(partIndex);
    for (; node !== -1; node = tree.partIndexes.indexOf(partIndex, node + 1)) {
      const mask = tree.masks[node]!;
      if ((mask & usedMask) !== 0) continue;
      const otherNodes = assignNodes(tree, choices, choiceIndex + 1, usedMask | mask);
      if (otherNodes) return [node, ...otherNodes];
    }
  }
  return undefined;
}
