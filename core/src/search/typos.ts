/** Element n holds every term of length n, each between two line feeds. */
export type Vocabulary = readonly string[];

/** Shorter words are one edit away from too many others. */
const MIN_TYPO_LENGTH = 4;

export function createVocabulary(terms: readonly string[]): Vocabulary {
  const maxLength = Math.max(0, ...terms.map((term) => term.length));
  return Array.from(
    { length: maxLength + 1 },
    (_, length) => `\n${terms.filter((term) => term.length === length).join("\n")}\n`,
  );
}

function swapLetters(text: string, index: number): string {
  return text.slice(0, index) + text.charAt(index + 1) + text.charAt(index) + text.slice(index + 2);
}

function isOneEditApart(typed: string, term: string): boolean {
  if (typed === term) return false;
  let index = 0;
  while (typed[index] === term[index]) index++;
  if (typed.length < term.length) return term.endsWith(typed.slice(index));
  return term.endsWith(typed.slice(index + 1)) || swapLetters(typed, index) === term;
}

/**
 * Returns the terms that are one insertion, deletion, substitution or transposition from `typed`.
 *
 * One edit leaves either half of `typed` intact, unless it swaps the two middle letters. Native
 * substring search for those three fragments leaves only a few terms to compare.
 */
export function findCorrections(vocabulary: Vocabulary, typed: string): string[] {
  if (typed.length < MIN_TYPO_LENGTH) return [];
  const middle = Math.floor(typed.length / 2);
  const fragments = [
    `\n${typed.slice(0, middle)}`,
    `${typed.slice(middle)}\n`,
    swapLetters(typed, middle - 1),
  ];
  const corrections = new Set<string>();
  for (const terms of vocabulary.slice(typed.length - 1, typed.length + 2)) {
    for (const fragment of fragments) {
      let offset = terms.indexOf(fragment);
      while (offset !== -1) {
        const start = terms.lastIndexOf("\n", offset) + 1;
        const end = terms.indexOf("\n", start);
        const term = terms.slice(start, end);
        if (isOneEditApart(typed, term)) corrections.add(term);
        offset = terms.indexOf(fragment, end);
      }
    }
  }
  return [...corrections];
}
