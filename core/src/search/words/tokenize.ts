import type { Counter } from "./counters.ts";
import { buildLattice, type Token } from "./lattice.ts";
import type { Lexicon } from "./types.ts";

interface Path {
  token: Token;
  previous?: Path;
  cost: number;
}

const NOMINAL_TYPES: ReadonlySet<Token["type"]> = new Set([
  "noun",
  "verbalNoun",
  "name",
  "suffix",
  "count",
  "foreign",
] as const);

const CONNECTION_COSTS = { compound: 15, leadingFunctionWord: 100, strayAffix: 120 };

/** A noun that is spelled in hiragana is too doubtful to build on. A verb's stem acts as a noun. */
function isNominal({ type, match, isHiragana }: Token): boolean {
  return (
    !isHiragana && (NOMINAL_TYPES.has(type) ? !match?.forms.length : match?.forms[0] === "stem")
  );
}

function getConnectionCost(previous: Token, next: Token): number {
  if (previous.type === "prefix") {
    return NOMINAL_TYPES.has(next.type) && next.type !== "suffix" ? 0 : CONNECTION_COSTS.strayAffix;
  }
  if (next.type === "suffix") return isNominal(previous) ? 0 : CONNECTION_COSTS.strayAffix;
  if (next.type === "functionWord") {
    return previous.type === "punctuation" ? CONNECTION_COSTS.leadingFunctionWord : 0;
  }
  // 十分 after 三時 is ten minutes, not "enough".
  if (previous.type === "count" && next.type === "count") return 0;
  return NOMINAL_TYPES.has(previous.type) && next.type !== "punctuation"
    ? CONNECTION_COSTS.compound
    : 0;
}

function extendCheapestPath(paths: readonly Path[], token: Token): Path {
  return paths
    .map((previous) => {
      const cost = previous.cost + getConnectionCost(previous.token, token) + token.cost;
      return { token, previous, cost };
    })
    .reduce((cheapest, path) => (path.cost < cheapest.cost ? path : cheapest));
}

/** Splits `text` into the sequence of tokens that costs least, by Viterbi's algorithm. */
export function tokenize(text: string, lexicon: Lexicon, counters: readonly Counter[]): Token[] {
  const boundary: Token = { start: 0, end: 0, type: "punctuation", cost: 0 };
  const pathsByEnd: Path[][] = [[{ token: boundary, cost: 0 }]];
  for (const token of buildLattice(text, lexicon, counters)) {
    (pathsByEnd[token.end] ??= []).push(extendCheapestPath(pathsByEnd[token.start]!, token));
  }

  const tokens: Token[] = [];
  const { previous: lastPath } = extendCheapestPath(pathsByEnd[text.length]!, boundary);
  for (let path = lastPath; path?.previous; path = path.previous) tokens.push(path.token);
  return tokens.reverse();
}
