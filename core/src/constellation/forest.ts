import type { Star } from "./star.ts";

/** A subtree of this size becomes a tree of its own. */
const CUT_SIZE = 7;

export interface TreeNode {
  star: Star;
  parent?: TreeNode;
  /** True when the parent shares a part with this star, rather than being one. */
  isSibling: boolean;
  children: TreeNode[];
  /** The number of nodes in the subtree. */
  size: number;
}

/**
 * Returns a node for each of `stars`, given in path order. A star's parent is its least-used part.
 * If `stars` has none of its parts, it is the previous star that shares the least-used one.
 */
export function buildForest(stars: readonly Star[]): TreeNode[] {
  const userCounts = new Map<string, number>();
  const getUserCount = (id: string) => userCounts.get(id) ?? 0;
  for (const id of stars.flatMap(({ item }) => item.componentIds)) {
    userCounts.set(id, getUserCount(id) + 1);
  }

  const nodesById = new Map<string, TreeNode>();
  const previousUsers = new Map<string, TreeNode>();
  for (const star of stars) {
    const partIds = [...star.item.componentIds].sort((a, b) => getUserCount(a) - getUserCount(b));
    const part = partIds.map((id) => nodesById.get(id)).find(Boolean);
    const parent = part ?? partIds.map((id) => previousUsers.get(id)).find(Boolean);
    const node: TreeNode = { star, parent, isSibling: !part, children: [], size: 1 };
    nodesById.set(star.item.id, node);
    for (const id of partIds) previousUsers.set(id, node);
  }

  // Children come after their parents, so each subtree is complete when it is visited.
  const nodes = [...nodesById.values()];
  for (const node of [...nodes].reverse()) {
    if (node.size >= CUT_SIZE) node.parent = undefined;
    if (!node.parent) continue;
    node.parent.children.push(node);
    node.parent.size += node.size;
  }
  return nodes;
}
