/** Conjugated endings of a reading key, each with the dictionary endings that it may stand for. */
const CONJUGATIONS = [
  { pattern: /mas(?:u|en'?|yita|you)$|nai$|naka_ta$|t[ae]$|tai$/, endings: ["ru"] },
  { pattern: /y?i(?:mas(?:u|en'?|yita|you)|tai)$|w?ana(?:i|ka_ta)$/, endings: ["u"] },
  { pattern: /_t[ae]$/, endings: ["u", "tu", "ru"] },
  { pattern: /^i_t[ae]$/, endings: ["iku"] },
  { pattern: /n'd[ae]$/, endings: ["mu", "bu", "nu"] },
  { pattern: /syit[ae]$/, endings: ["su"] },
  { pattern: /it[ae]$/, endings: ["ku"] },
  { pattern: /id[ae]$/, endings: ["gu"] },
  { pattern: /ku(?:te|nai)?$|ka_ta$/, endings: ["i"] },
  { pattern: /desu$|suru$|syimas(?:u|en'?|yita|you)$/, endings: [""] },
];

/** These endings are tried even when the query is a word: かいて is 買い手, but mostly 書いて. */
export const COMMON_CONJUGATION = /(?:it|id|_t|n'd)[ae]$/;

/** Returns the keys that a conjugated verb or adjective may have in a dictionary. */
export function getDictionaryForms(readingKey: string): string[] {
  return CONJUGATIONS.filter(({ pattern }) => pattern.test(readingKey)).flatMap(
    ({ pattern, endings }) => endings.map((ending) => readingKey.replace(pattern, ending)),
  );
}
