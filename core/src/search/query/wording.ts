/** What a query in ordinary words asks about, and what it wants of it. */
export interface Request {
  subject: string;
  wants: "itself" | "hosts" | "antonyms" | "lookAlikes";
}

function createPhrasePattern(...phrases: string[]): RegExp {
  return new RegExp(`\\b(?:${phrases.join("|")})\\b`, "g");
}

const RELATIONS = [
  ["antonyms", createPhrasePattern("(?:opposite|antonym)(?: of| to)?")],
  [
    "lookAlikes",
    createPhrasePattern("looks? like", "similar to", "shaped like", "resembl(?:es|ing)"),
  ],
  [
    "hosts",
    createPhrasePattern(
      "radicals?|components?|bushu|parts?$",
      "(?:kanjis?|characters?) (?:with|using|(?:that|which) (?:has|have|uses?))",
      "contain(?:s|ing)?|in it$|(?:on|at) (?:the )?(?:left|right|top|bottom|side)(?: side)?$",
    ),
  ],
] as const;

const FILLER_PHRASES = createPhrasePattern(
  "how (?:(?:do|can|would) (?:you|i) |to )?(?:write|say|spell|read|draw|pronounce)",
  "what(?:'?s| is| are| does)|which|show me|^(?:find|search for|look up|write)",
  "(?:in|into) (?:japanese|kanji)",
  "(?:japanese |chinese |no )?(?:kanjis?|characters?|symbols?)|(?:japanese )?(?:word|sign) for",
  "japanese for|japanese$",
  "(?:that )?mean(?:s|ing)?",
  "(?:that is |that )?(?:read as|reads|pronounced|sounds like)|(?:with )?(?:the )?(?:on |kun )?reading",
  "(?:on|kun)[ ']?yomi",
  "surname|(?:family|last) name|stroke order|verb|adjective|noun",
);
const JAPANESE_FILLER = /[ の](?:かんじ|漢字)$/;
/** What precedes a subject once its filler phrases are removed: "the … for love". */
const LEADING_STOP_WORDS = /^(?: |(?:the|an?|for|of|that|is|with|read|called) )+/;

/** Reads normalized `text` as a request. Returns undefined if it has no wording to remove. */
export function parseRequest(text: string): Request | undefined {
  const [wants, relation] = RELATIONS.find(([, pattern]) => text.search(pattern) !== -1) ?? [];
  const subject = (relation ? text.replace(relation, "") : text)
    .replace(FILLER_PHRASES, "")
    .replace(JAPANESE_FILLER, "")
    .replace(/ +/g, " ");
  if (subject === text) return undefined;
  const trimmedSubject = subject.trim().replace(LEADING_STOP_WORDS, "");
  return trimmedSubject === "" ? undefined : { subject: trimmedSubject, wants: wants ?? "itself" };
}
