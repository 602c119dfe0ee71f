/** Conjugated endings of a reading key, each with the dictionary endings that it may stand for. */
const CONJUGATIONS = [
  { pattern: /mas(?:u|en'?|yita|you)$|nai$|naka_ta$|t[ae]$|tai$/, endings: ["ru"] },
  { pattern: /y?i(?:mas(?:u|en'?|yita|you)|tai)$|w?ana(?:i|ka_ta)$/, endings: ["u"] },
  { pattern: /_t[ae]$/, endings: ["u", "tu", "ru"] },
  { pattern: /^i_t[ae]$/, endings: ["iku"] },
  { pattern: /^ki(?:mas(?:u|en'?|yita|you)|t[ae]|tai)$|^kona(?:i|ka_ta)$/, endings: ["kuru"] },
  { pattern: /n'd[ae]$/, endings: ["mu", "bu", "nu"] },
  { pattern: /syit[ae]$/, endings: ["su"] },
  { pattern: /it[ae]$/, endings: ["ku"] },
  { pattern: /id[ae]$/, endings: ["gu"] },
  { pattern: /ku(?:te|nai)?$|ka_ta$/, endings: ["i"] },
  { pattern: /desu$|suru$|syimas(?:u|en'?|yita|you)$/, endings: [""] },
];

const TWO_SYLLABLES = /[aiueo].*[aiueo]/;

/** Returns the keys that a conjugated verb or adjective may have in a dictionary. */
export function getDictionaryForms(readingKey: string): string[] {
  return CONJUGATIONS.filter(({ pattern }) => pattern.test(readingKey)).flatMap(
    ({ pattern, endings }) =>
      endings.flatMap((ending) => {
        const form = readingKey.replace(pattern, ending);
        // An ending needs a stem: きます is not a form of く.
        return ending === "" || TWO_SYLLABLES.test(form) ? form : [];
      }),
  );
}
