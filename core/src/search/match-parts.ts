import { getBaseForms, INFLECTION_SUFFIX } from "./english.ts";
import { readInteger } from "./packed-integers.ts";
import { assignNodes, combineMasks, type PartTreeLookup } from "./part-tree.ts";
import type { ResultList } from "./result-list.ts";
import { getOwnValue, type PartChoice, type PartGroup, type SearchIndex } from "./search-index.ts";

/** Caps the backtracking in `assignNodes`. No learner names more parts of one kanji. */
const MAX_PART_COUNT = 8;
const MAX_NAME_WORD_COUNT = 3;
const CONJUNCTIONS = new Set(["and", "plus", "with"]);
/** A single Latin word, or any text with hiragana. */
const NOT_A_LIST = /^[a-zà-ž]+$|[ぁ-ゖ]/;
const LATIN = /[a-z0-9']/;
/** A Latin word, or any other single character. */
const TOKEN = /[a-z0-9']+|[^ ][\udc00-\udfff]?/g;

export function getPartGroup(index: SearchIndex, name: string): PartGroup | undefined {
  const groupIndex = getOwnValue(index.partGroupIndexesByName, name);
  return groupIndex === undefined ? undefined : index.partGroups[groupIndex];
}

/** Accepts an inflected `name`, as stories use: "gate ears" is 門 and 耳. */
function findInflectedPartGroup(index: SearchIndex, name: string): PartGroup | undefined {
  let group = getPartGroup(index, name);
  if (group) return group;
  const forms = getBaseForms(name, INFLECTION_SUFFIX);
  for (let rank = 0; !group && rank < forms.length; rank++) {
    group = getPartGroup(index, forms[rank]!);
  }
  return group;
}

/** Prefers long names: "fire rice field" is 火 and 田, not 火, 米 and 田. */
function parseTokens(index: SearchIndex, tokens: readonly string[]): PartGroup[] | undefined {
  if (tokens.length === 0) return [];
  if (CONJUNCTIONS.has(tokens[0]!)) return parseTokens(index, tokens.slice(1));
  for (let length = Math.min(MAX_NAME_WORD_COUNT, tokens.length); length > 0; length--) {
    const name = length === 1 ? tokens[0]! : tokens.slice(0, length).join(" ");
    const group = findInflectedPartGroup(index, name);
    const otherGroups = group && parseTokens(index, tokens.slice(length));
    if (otherGroups) return [group, ...otherGroups];
  }
  return undefined;
}

/** Without Latin words, each character of `text` must be a part. */
function parseCharacters(index: SearchIndex, text: string): PartGroup[] {
  const groups: PartGroup[] = [];
  for (const character of text) {
    if (character === " ") continue;
    const group = getPartGroup(index, character);
    if (!group || groups.length === MAX_PART_COUNT) return [];
    groups.push(group);
  }
  return groups;
}

/** Returns the parts that normalized `text` lists, or none when it holds anything else. */
export function parsePartList(index: SearchIndex, text: string): PartGroup[] {
  const group = getPartGroup(index, text);
  if (group) return [group];
  if (NOT_A_LIST.test(text)) return [];
  if (!LATIN.test(text)) return parseCharacters(index, text);
  const tokens = text.match(TOKEN) ?? [];
  if (tokens.length > MAX_PART_COUNT * MAX_NAME_WORD_COUNT) return [];
  const groups = parseTokens(index, tokens) ?? [];
  return groups.length > MAX_PART_COUNT ? [] : groups;
}

interface HostMatch {
  hostIndex: number;
  /** The host's part for each choice. */
  partIndexes: number[];
  /** The host's direct parts that the choices do not fully account for. */
  extraPartCount: number;
  /** The choices that matched through another form or a look-alike. */
  substitutionCount: number;
}

/** Returns the hosts that contain all of `choices`: fewest extra parts first, then commonest. */
export function rankHosts(
  getPartTree: PartTreeLookup,
  hostIndexes: readonly number[],
  choices: readonly PartChoice[],
): HostMatch[] {
  const matches: HostMatch[] = [];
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

/** Returns the items that are hosts of every group. `groups` must not be empty. */
export function intersectHosts(groups: readonly PartGroup[]): number[] {
  const smallest = groups.reduce((a, b) => (b.hosts.length < a.hosts.length ? b : a));
  let shared = smallest.hosts.split("");
  groups.forEach(({ hosts }) => {
    if (hosts !== smallest.hosts) shared = shared.filter((host) => hosts.includes(host));
  });
  return shared.map((host) => readInteger(host, 0));
}

export function addHostMatches(list: ResultList, index: SearchIndex, matches: HostMatch[]): void {
  for (const { hostIndex, partIndexes } of matches) {
    const text = partIndexes.map((partIndex) => index.itemIds[partIndex]).join(" ");
    list.addItem(hostIndex, hostIndex === partIndexes[0] ? "character" : "parts", text);
  }
}

/** Adds the items that contain every one of `groups`. */
export function addHosts(list: ResultList, index: SearchIndex, groups: readonly PartGroup[]): void {
  if (groups.length > 1) {
    addHostMatches(list, index, rankHosts(index.getPartTree, intersectHosts(groups), groups));
  } else if (groups.length === 1) {
    // The build has already ranked the hosts of a single group.
    list.addHosts(groups[0]!);
  }
}
