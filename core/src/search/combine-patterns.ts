/** Returns the alternation of `patterns`, so that each can have its own line and comment. */
export function combinePatterns(patterns: readonly RegExp[], flags = ""): RegExp {
  return new RegExp(patterns.map((pattern) => pattern.source).join("|"), flags);
}
