import type { WordClass } from "./types.ts";

export type StemName =
  | "negative"
  | "continuative"
  | "te"
  | "past"
  /** The te form fused with は or しまう: 食べちゃ, 読んじゃ. */
  | "contracted"
  /** The te form fused with おく: 食べと, 読んど. */
  | "preparatory"
  | "conditional"
  | "volitional"
  | "imperative"
  | "potential"
  | "passive"
  | "passiveOrPotential"
  | "causative"
  | "adjectiveRoot"
  | "verbalNoun";

/** How the words of one class that end in `dictionaryEnding` end in each of their stems. */
export interface Conjugation {
  wordClass: WordClass;
  dictionaryEnding: string;
  stems: Partial<Record<StemName, string>>;
}

function deriveTeStems(te: string): Conjugation["stems"] {
  const root = te.slice(0, -1);
  return te.endsWith("て")
    ? { te, past: `${root}た`, contracted: `${root}ちゃ`, preparatory: `${root}と` }
    : { te, past: `${root}だ`, contracted: `${root}じゃ`, preparatory: `${root}ど` };
}

/** `row` has the last kana of the verb with each vowel, in the order a, i, u, e, o. */
function conjugateGodan(row: string, te: string): Conjugation {
  const [a, i, u, e, o] = row;
  return {
    wordClass: "godan",
    dictionaryEnding: u!,
    stems: {
      ...deriveTeStems(te),
      negative: a,
      continuative: i,
      conditional: e,
      volitional: `${o}う`,
      imperative: e,
      potential: e,
      passive: `${a}れ`,
      causative: `${a}せ`,
    },
  };
}

/** Each stem is one of three roots, which are all empty for a regular ichidan verb. */
function deriveIchidanStems(negative = "", continuative = "", conditional = "") {
  return {
    ...deriveTeStems(`${continuative}て`),
    negative,
    continuative,
    conditional: `${conditional}れ`,
    volitional: `${negative}よう`,
    imperative: `${negative}ろ`,
    potential: `${negative}れ`,
    passiveOrPotential: `${negative}られ`,
    causative: `${negative}させ`,
  };
}

export const CONJUGATIONS: readonly Conjugation[] = [
  conjugateGodan("わいうえお", "って"),
  conjugateGodan("かきくけこ", "いて"),
  conjugateGodan("がぎぐげご", "いで"),
  conjugateGodan("さしすせそ", "して"),
  conjugateGodan("たちつてと", "って"),
  conjugateGodan("なにぬねの", "んで"),
  conjugateGodan("ばびぶべぼ", "んで"),
  conjugateGodan("まみむめも", "んで"),
  conjugateGodan("らりるれろ", "って"),
  { wordClass: "godan", dictionaryEnding: "いく", stems: deriveTeStems("いって") },
  { wordClass: "godan", dictionaryEnding: "行く", stems: deriveTeStems("行って") },
  // In casual speech: 分かんない.
  { wordClass: "godan", dictionaryEnding: "る", stems: { negative: "ん" } },
  // The honorific verbs: 下さる, ござる, いらっしゃる.
  ...["さ", "ざ", "しゃ"].map((root) => ({
    wordClass: "godan" as const,
    dictionaryEnding: `${root}る`,
    stems: { continuative: `${root}い`, imperative: `${root}い` },
  })),
  { wordClass: "ichidan", dictionaryEnding: "る", stems: deriveIchidanStems() },
  {
    wordClass: "kuru",
    dictionaryEnding: "くる",
    stems: { ...deriveIchidanStems("こ", "き", "く"), imperative: "こい" },
  },
  {
    wordClass: "kuru",
    dictionaryEnding: "来る",
    stems: { ...deriveIchidanStems("来", "来", "来"), imperative: "来い" },
  },
  {
    wordClass: "suru",
    dictionaryEnding: "する",
    stems: {
      ...deriveIchidanStems("し", "し", "す"),
      potential: "でき",
      passive: "され",
      passiveOrPotential: undefined,
      causative: "させ",
    },
  },
  {
    wordClass: "adjective",
    dictionaryEnding: "い",
    stems: { adjectiveRoot: "", te: "くて", past: "かった", conditional: "けれ" },
  },
  { wordClass: "verbalNoun", dictionaryEnding: "", stems: { verbalNoun: "" } },
];
