/**
 * The ranking model. A match costs its base, plus a share of its rarity range (none for the
 * commonest kanji or word, all for the rarest), plus its penalties. The lowest cost ranks first.
 */
export const MATCH_COSTS = {
  keyword: { base: 0, rarityRange: 50 },
  mainReading: { base: 50, rarityRange: 100 },
  meaning: { base: 60, rarityRange: 100 },
  /** A kun reading without its okurigana: たか for たか.い. */
  readingStem: { base: 90, rarityRange: 100 },
  componentName: { base: 140, rarityRange: 0 },
  /** The English of a word with one kanji, which is in effect a meaning of that kanji. */
  singleKanjiGloss: { base: 140, rarityRange: 80 },
  wordReading: { base: 170, rarityRange: 80 },
  /** One word of a longer meaning: "sister" for "older sister". */
  meaningWord: { base: 170, rarityRange: 100 },
  compoundGloss: { base: 190, rarityRange: 80 },
  rareReading: { base: 210, rarityRange: 100 },
} as const;

export const PENALTIES = {
  /** For each meaning or gloss that the dictionary lists before the matched one. */
  laterMeaning: 4,
  regionalSpelling: 10,
  inflection: 55,
  /** Ranks a conjugated reading among the words, so that きた is 北 before it is 来た. */
  ambiguousConjugation: 100,
  /** As large as the rarity range, so that every ko ranks before any kō. */
  looseReading: 100,
  /** Large enough that "tabe" is the start of taberu before it is a typo of "take". */
  typo: 150,
} as const;
