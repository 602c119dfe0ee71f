/** An optional group, a required group or a word. */
const TERM = /\[.+?\]|\(.+?\)|\S+/g;
const BRACKETS = /[[\]()]/g;

function compilePhrase(phrase: string): string {
  const terms = phrase.match(TERM) ?? [];
  const firstRequiredIndex = terms.findIndex((term) => !term.startsWith("["));
  const sources = terms.map((term, index) => {
    const alternatives = `(?:${term.replace(BRACKETS, "")})`;
    if (index < firstRequiredIndex) return `(?:${alternatives} )?`;
    if (index === firstRequiredIndex) return alternatives;
    return term.startsWith("[") ? `(?: ${alternatives})?` : ` ${alternatives}`;
  });
  return sources.join("");
}

/**
 * Returns a global pattern that matches `phrases` as whole words, and `finalPhrases` at the end of
 * the text. Their notation is that of a usage line: "(on|at) [the] left". An earlier phrase wins.
 */
export function compilePhrases(
  phrases: readonly string[],
  finalPhrases: readonly string[] = [],
): RegExp {
  const sources = [
    ...phrases.map(compilePhrase),
    ...finalPhrases.map((phrase) => `${compilePhrase(phrase)}$`),
  ];
  return new RegExp(`\\b(?:${sources.join("|")})\\b`, "g");
}

export function collapseSpaces(text: string): string {
  return text.replace(/ +/g, " ").trim();
}
