import { collapseSpaces, compilePhrases } from "./phrases.ts";

/** What a query in ordinary words asks about, and what it wants of it. */
export interface Request {
  subject: string;
  wants: "itself" | "hosts" | "antonyms" | "lookAlikes";
}

const RELATIONS: { wants: Request["wants"]; pattern: RegExp }[] = [
  { wants: "antonyms", pattern: compilePhrases(["(opposite|antonym) [of|to]"]) },
  {
    wants: "lookAlikes",
    pattern: compilePhrases(["(look|looks|shaped) like", "similar to", "(resembles|resembling)"]),
  },
  {
    wants: "hosts",
    pattern: compilePhrases(
      [
        "(radical|radicals|component|components|bushu)",
        "(kanji|kanjis|character|characters|the one) (with|using)",
        "(kanji|kanjis|character|characters|the one) (that|which) (has|have|use|uses)",
        "(contain|contains|containing)",
      ],
      ["(part|parts)", "in it", "(on|at) [the] (left|right|top|bottom|side) [side]"],
    ),
  },
];

const FILLER_PHRASES = compilePhrases(
  [
    "how (do|can|would) (you|i) (write|say|spell|read|draw|pronounce)",
    "how [to] (write|say|spell|read|draw|pronounce)",
    "(what's|whats|what is|what are|what does|which|show me)",
    "the one (that|which)",
    "(first|second|last) (kanji|character) (of|in)",
    "(in|into) (japanese|kanji)",
    "[japanese|chinese|no] (kanji|kanjis|character|characters|symbol|symbols)",
    "[japanese] (word|sign) for",
    "japanese for",
    "[that] (mean|means|meaning)",
    "[that is|that] (read as|reads|pronounced|sounds like)",
    "[with] [the] [on|kun] reading",
    "(onyomi|on'yomi|on yomi|kunyomi|kun'yomi|kun yomi)",
    "(surname|family name|last name|stroke order|verb|adjective|noun)",
  ],
  ["japanese"],
);
const LEADING_COMMAND = /^(?:find|search for|look up|write)\b/;
const JAPANESE_FILLER = /[ の](?:かんじ|漢字)$/;
/** What precedes a subject once its filler phrases are removed: "the … for love". */
const LEADING_STOP_WORDS = /^(?:(?:the|a|an|for|of|that|is|with|read|called) )+/;

/** Reads normalized `text` as a request. Returns undefined if it has no wording to remove. */
export function parseRequest(text: string): Request | undefined {
  const relation = RELATIONS.find(({ pattern }) => text.search(pattern) !== -1);
  const remainder = (relation ? text.replace(relation.pattern, "") : text)
    .replace(LEADING_COMMAND, "")
    .replace(FILLER_PHRASES, "")
    .replace(JAPANESE_FILLER, "");
  if (remainder === text) return undefined;
  const subject = collapseSpaces(remainder).replace(LEADING_STOP_WORDS, "");
  return subject === "" ? undefined : { subject, wants: relation?.wants ?? "itself" };
}
