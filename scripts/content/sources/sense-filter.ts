export interface Sense {
  /** EDICT's codes, such as "n", "uk" and "arch". */
  tags: string[];
  glosses: string[];
}

const OFFENSIVE_TAGS = new Set(["vulg", "derog", "sens", "X"]);
const ARCHAIC_OR_SLANG_TAGS = new Set(["arch", "obs", "obsc", "rare", "sl", "m-sl", "net-sl"]);

/** Crude or demeaning glosses that EDICT leaves untagged. */
const CRUDE_TERMS = [
  "(?<!opposite |same )sex(ual\\w*)?|intercourse|orgasm|genitals?|penis|semen|nipple|breasts|nude",
  "porn\\w*|erotic\\w*|obscen\\w+|lewd\\w*|lascivious\\w*|rape|molest\\w*",
  "prostitut\\w+|brothel|concubine|mistress|paid dating",
  "(homely|ugly) woman|midget|(bull)?shit|piss|arse|ass",
];
const CRUDE_GLOSS_PATTERN = new RegExp(`\\b(${CRUDE_TERMS.join("|")})\\b`, "i");

const isCrudeGloss = (gloss: string) => CRUDE_GLOSS_PATTERN.test(gloss);
const hasTag = (sense: Sense, tags: ReadonlySet<string>) => sense.tags.some((tag) => tags.has(tag));

/** Returns the senses to show a learner: none when the word's main sense is offensive or crude. */
export function filterSenses([mainSense, ...otherSenses]: readonly Sense[]): Sense[] {
  if (!mainSense || hasTag(mainSense, OFFENSIVE_TAGS) || isCrudeGloss(mainSense.glosses[0] ?? ""))
    return [];
  return [
    { ...mainSense, glosses: mainSense.glosses.filter((gloss) => !isCrudeGloss(gloss)) },
    ...otherSenses.filter(
      (sense) => !hasTag(sense, OFFENSIVE_TAGS) && !sense.glosses.some(isCrudeGloss),
    ),
  ].filter((sense) => !hasTag(sense, ARCHAIC_OR_SLANG_TAGS));
}
