import lexicon from "wink-lexicon";

import { groupByKeys } from "../content/group-by.ts";

/** `context` is a pattern in which `_` stands for the letters that differ. */
const REGIONAL_SPELLINGS = [
  {
    british: "our",
    american: "or",
    context:
      "(?<=arb|ard|arm|behavi|cand|clam|col|demean|endeav|fav|ferv|flav|harb|hon|hum|\\blab|neighb|\\bod|parl|rig|rum|sav|savi|splend|succ|tum|val|\\bvap|vig)_",
  },
  {
    british: "re",
    american: "er",
    context: "(?<=calib|cent|fib|lit|lust|meag|met|sab|scept|somb|spect|theat)_(?=s?\\b)",
  },
  { british: "s", american: "z", context: "(?<=[a-z]{3}i|[a-z]{2}ly)_(?=(?:e[ds]?|ing|ation)\\b)" },
  { british: "ce", american: "se", context: "(?<=defen|licen|offen|preten|practi)_" },
  {
    british: "ll",
    american: "l",
    context: "(?<=cance|counse|jewe|labe|leve|marve|mode|quarre|trave|woo)_(?=e[dnr]|ing|o[ru])",
  },
  {
    british: "l",
    american: "ll",
    context: "(?<=disti|enro|fulfi|insta|insti)_(?=ment|\\b)|(?<=ski|wi)_(?=ful)",
  },
  { british: "gue", american: "g", context: "(?<=catalo|dialo)_\\b" },
  { british: "ou", american: "o", context: "(?<=\\bs?m)_(?=l[dt])" },
];

/** Words that learners use interchangeably, most of them British and American pairs. */
const EQUIVALENT_WORDS = [
  "aeroplane/airplane",
  "ageing/aging",
  "axe/ax",
  "cheque/check",
  "draught/draft",
  "enquire/inquire",
  "enquiry/inquiry",
  "gaol/jail",
  "grey/gray",
  "jewellery/jewelry",
  "judgement/judgment",
  "manoeuvre/maneuver",
  "moustache/mustache",
  "plough/plow",
  "sceptical/skeptical",
  "sulphur/sulfur",
  "older brother/elder brother/big brother",
  "older sister/elder sister/big sister",
  "younger brother/little brother",
  "younger sister/little sister",
].map((group) => group.split("/"));

const RESPELLINGS = [
  ...REGIONAL_SPELLINGS.flatMap(({ british, american, context }) => [
    { pattern: new RegExp(context.replaceAll("_", british)), replacement: american },
    { pattern: new RegExp(context.replaceAll("_", american)), replacement: british },
  ]),
  ...EQUIVALENT_WORDS.flatMap((group) =>
    group.map((replacement) => ({
      pattern: new RegExp(`\\b(?:${group.join("|")})\\b`),
      replacement,
    })),
  ),
];

const IRREGULAR_FORMS = groupByKeys(
  [
    lexicon.wnNounExceptions,
    lexicon.wnVerbExceptions,
    lexicon.wnAdjectiveExceptions,
    { people: "person", women: "woman" },
  ].flatMap((exceptions) => Object.entries(exceptions)),
  ([, baseForm]) => [baseForm],
);

/** Returns the other spellings of `key`: "colour" for "color", and the reverse. */
export function listRegionalSpellings(key: string): string[] {
  return RESPELLINGS.map(({ pattern, replacement }) => key.replace(pattern, replacement)).filter(
    (spelling) => spelling !== key,
  );
}

/** Returns `key` with one word in an irregular form: "woke up" for "wake up". */
export function listIrregularForms(key: string): string[] {
  const words = key.split(" ");
  return words.flatMap((word, index) =>
    (IRREGULAR_FORMS.get(word) ?? []).map(([form]) => words.with(index, form).join(" ")),
  );
}
