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
  topic: { base: 130, rarityRange: 0 },
  /** The commonest words rank among the main readings: きょう is 今日 as much as it is 京. */
  compoundReading: { base: 60, rarityRange: 210 },
  /** Such a word usually repeats one of its kanji's readings, and so ranks after it. */
  singleKanjiWordReading: { base: 150, rarityRange: 100 },
  /** English that a table in content/search lists for a word. */
  listedEnglish: { base: 50, rarityRange: 60 },
  /** A name in its English spelling. "Sato" is 里 before it is 佐藤. */
  name: { base: 130, rarityRange: 40 },
  gloss: { base: 70, rarityRange: 200 },
  /** One word of a longer meaning: "sister" for "older sister". */
  meaningWord: { base: 170, rarityRange: 100 },
  /** A meaning that the dictionary gives and the kanji's page omits. */
  rareMeaning: { base: 180, rarityRange: 100 },
  rareReading: { base: 210, rarityRange: 100 },
} as const;

export const PENALTIES = {
  /** For each meaning, or each gloss, that is listed before the matched one. */
  laterMeaning: 4,
  laterGloss: 12,
  regionalSpelling: 10,
  inflection: 55,
  conjugation: 10,
  /** Ranks a conjugated reading among the words, so that きた is 北 before it is 来た. */
  ambiguousConjugation: 100,
  /** As large as the rarity range, so that every ko ranks before any kō. */
  looseReading: 100,
  /** Large enough that "tabe" is the start of taberu before it is a typo of "take". */
  typo: 110,
} as const;
