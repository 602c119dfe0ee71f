import type { KanjiSummary } from "@sumizora/core";

import { groupByKey } from "../../core/src/group-by-key.ts";

export type LayoutItem = Pick<KanjiSummary, "id" | "componentIds">;

const MIN_FAMILY_SIZE = 7;
const MAX_FAMILY_SIZE = 30;

interface GraphNode {
  item: LayoutItem;
  components: GraphNode[];
  users: GraphNode[];
  /** Shared by all members of a family. */
  family: GraphNode[];
}

/** Partitions `items`, given in path order, into connected families. Both levels keep path order. */
export function groupIntoFamilies(items: readonly LayoutItem[]): LayoutItem[][] {
  const nodes = buildGraph(items);

  // Reverse path order visits users before their parts, so each subtree is complete when it is cut.
  for (const node of nodes.toReversed()) {
    const [leastUsedPart] = node.components.toSorted((a, b) => a.users.length - b.users.length);
    if (leastUsedPart) mergeSmallFamily(node, [leastUsedPart]);
  }
  // A common part such as 亻 is nobody's least-used part; it joins its earliest user.
  for (const node of nodes) mergeSmallFamily(node, [...node.users, ...node.components]);

  const nodesByFamily = groupByKey(nodes, (node) => node.family);
  return Array.from(nodesByFamily.values(), (members) => members.map(({ item }) => item));
}

function buildGraph(items: readonly LayoutItem[]): GraphNode[] {
  const nodesById = new Map<string, GraphNode>();
  for (const item of items) {
    const components = item.componentIds.flatMap((id) => nodesById.get(id) ?? []);
    const node: GraphNode = { item, components, users: [], family: [] };
    node.family.push(node);
    for (const component of components) component.users.push(node);
    nodesById.set(item.id, node);
  }
  return [...nodesById.values()];
}

/** If the family of `node` is too small, moves it into the first candidate's family with room. */
function mergeSmallFamily(node: GraphNode, candidates: readonly GraphNode[]): void {
  const source = node.family;
  if (source.length >= MIN_FAMILY_SIZE) return;
  const target = candidates
    .map((candidate) => candidate.family)
    .find((family) => family !== source && family.length + source.length <= MAX_FAMILY_SIZE);
  if (!target) return;
  for (const member of source) {
    member.family = target;
    target.push(member);
  }
}
