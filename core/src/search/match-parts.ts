import { readInteger } from "./packed-integers.ts";
import { assignNodes, combineMasks, type PartChoice, type PartTreeLookup } from "./part-tree.ts";
import type { ResultList } from "./result-list.ts";
import type { PartGroup, SearchIndex } from "./search-index.ts";

interface HostMatch {
  hostIndex: number;
  /** The host's part for each choice. */
  partIndexes: number[];
  /** The host's direct parts that the choices do not fully account for, if it is split into them. */
  extraPartCount?: number;
}

interface SplitMatch extends Required<HostMatch> {
  /** The choices that matched through another form or a look-alike. */
  substitutionCount: number;
}

/** Returns the hosts that contain all of `choices`: fewest extra parts first, then commonest. */
export function rankHosts(
  getPartTree: PartTreeLookup,
  hostIndexes: readonly number[],
  choices: readonly PartChoice[],
): SplitMatch[] {
  const matches: SplitMatch[] = [];
  for (const hostIndex of hostIndexes) {
    const tree = getPartTree(hostIndex);
    const nodes = assignNodes(tree, choices);
    if (!nodes) continue;
    const partIndexes = nodes.map((node) => tree.partIndexes[node]!);
    const coveredMask = combineMasks(nodes.map((node) => tree.masks[node]!));
    const extraPieces = tree.pieceMasks.filter((mask) => (mask & ~coveredMask) !== 0);
    const substitutions = choices.filter(
      (choice, index) => choice.partIndexes.indexOf(partIndexes[index]!) >= choice.literalCount,
    );
    matches.push({
      hostIndex,
      partIndexes,
      extraPartCount: extraPieces.length,
      substitutionCount: substitutions.length,
    });
  }
  return matches.sort(
    (a, b) =>
      a.extraPartCount - b.extraPartCount ||
      a.substitutionCount - b.substitutionCount ||
      a.hostIndex - b.hostIndex,
  );
}

/** Returns the items in which every choice is visible as often as it was chosen. */
function intersectShapeHosts(index: SearchIndex, choices: readonly PartChoice[]): number[] {
  const hostLists = choices.map(({ partIndexes }) =>
    partIndexes.map((partIndex) => index.hostsByShape[partIndex] ?? "").join(" "),
  );
  const shortestList = hostLists.reduce((a, b) => (b.length < a.length ? b : a));
  let hosts = [...new Set(shortestList.replaceAll(" ", ""))];
  for (const hostList of new Set(hostLists)) {
    const count = hostLists.filter((other) => other === hostList).length;
    if (hostList === shortestList && count === 1) continue;
    hosts = hosts.filter((host) => hostList.includes(count === 1 ? host : host.repeat(count)));
  }
  return hosts.map((host) => readInteger(host, 0));
}

/**
 * Returns the items that show all of `choices`: first those that are split into them, then those
 * that only look as if they were, nearest in stroke count first.
 */
export function matchHosts(index: SearchIndex, choices: readonly PartChoice[]): HostMatch[] {
  const hostIndexes = intersectShapeHosts(index, choices);
  const splitMatches = rankHosts(index.getPartTree, hostIndexes, choices);
  const splitIndexes = new Set(splitMatches.map((match) => match.hostIndex));

  const partIndexes = choices.map((choice) => choice.partIndexes[0]!);
  const strokeCount = partIndexes.reduce((sum, part) => sum + index.getItem(part).strokeCount, 0);
  const shapeMatches = hostIndexes
    .filter((hostIndex) => !splitIndexes.has(hostIndex))
    .map((hostIndex) => {
      const strokeDifference = Math.abs(index.getItem(hostIndex).strokeCount - strokeCount);
      return { hostIndex, partIndexes, strokeDifference };
    })
    .sort((a, b) => a.strokeDifference - b.strokeDifference || a.hostIndex - b.hostIndex);
  return [...splitMatches, ...shapeMatches];
}

/** True when the host consists of the chosen parts and nothing else. */
export function isExactHost(match: HostMatch): boolean {
  return match.extraPartCount === 0;
}

export function addHostMatches(
  list: ResultList,
  index: SearchIndex,
  matches: readonly HostMatch[],
): void {
  for (const { hostIndex, partIndexes } of matches) {
    const text = partIndexes.map((partIndex) => index.itemIds[partIndex]).join(" ");
    list.addItem(hostIndex, text === index.itemIds[hostIndex] ? "character" : "parts", text);
  }
}

/** Adds the items that contain every one of `groups`. */
export function addHosts(list: ResultList, index: SearchIndex, groups: readonly PartGroup[]): void {
  // The build has already ranked the hosts of a single group.
  if (groups.length === 1) list.addHosts(groups[0]!);
  else if (groups.length > 1) addHostMatches(list, index, matchHosts(index, groups));
}
