import type { CommonWord } from "../words/common-words.ts";
import { filterSenses, type Sense } from "./sense-filter.ts";

const MAX_SENSE_COUNT = 3;
const MAX_GLOSSES_PER_SENSE = 4;

export const KANJI_PATTERN = /\p{Script=Han}/u;
const COMMON_ENTRY_PATTERN = /^(\S+) \[(\S+)\] \/(.+)\/\(P\)\/$/;
/** Leading tags such as "(v5m,vi) (2) (uk) ". */
const LEADING_TAGS_PATTERN = /^(?:[({][\w,:-]+[)}] )+/;
const SENSE_NUMBER_PATTERN = /\(\d+\)/;
/** A FreeDict headword: "[ichi1]  [nf20]  休む /phonetics/". */
const HEADWORD_PATTERN = /((?:\[\w+\]\s+)*)([^\s,/[\]]+) \/[^/]*\//g;

/** JMdict's nf01 to nf48 are bands of 500 words by newspaper frequency. */
const LAST_FREQUENCY_BAND = 48;
const EVERYDAY_FREQUENCY_BAND = 20;
const NEWSPAPER_ONLY_PENALTY = 8;
const SECONDARY_FORM_PENALTY = 12;

export function parseSenses(body: string): Sense[] {
  const senses: Sense[] = [];
  for (const field of body.split("/")) {
    const prefix = LEADING_TAGS_PATTERN.exec(field)?.[0] ?? "";
    if (senses.length === 0 || SENSE_NUMBER_PATTERN.test(prefix)) {
      senses.push({ tags: prefix.match(/[\w-]+/g) ?? [], glosses: [] });
    }
    senses.at(-1)?.glosses.push(field.slice(prefix.length).replaceAll(";", ","));
  }
  return senses;
}

/** Lower is commoner. Newspapers underuse everyday words, which JMdict tags ichi1 or spec1. */
function scorePriorityTags(tags: string): number {
  const band = Number(/nf(\d+)/.exec(tags)?.[1] ?? LAST_FREQUENCY_BAND);
  const everydayBand = Math.min(band, EVERYDAY_FREQUENCY_BAND);
  if (tags.includes("ichi1")) return everydayBand / 2;
  if (tags.includes("spec1")) return everydayBand;
  return band + NEWSPAPER_ONLY_PENALTY;
}

/** Returns the priority score of each "word reading" pair in FreeDict's text of JMdict. */
function parsePriorityScores(freedictText: string): Map<string, number> {
  const scores = new Map<string, number>();
  for (const line of freedictText.split("\n")) {
    if (!/\[(ichi|news|spec|gai)\d\]/.test(line)) continue;
    const forms = [...line.matchAll(HEADWORD_PATTERN)].map(([, tags = "", text = ""]) => ({
      tags,
      text,
    }));
    const spellings = forms.filter((form) => KANJI_PATTERN.test(form.text));
    const readings = forms.filter((form) => /^[ぁ-ヿ]+$/.test(form.text));
    for (const spelling of spellings) {
      for (const reading of readings) {
        const isPrimary = spelling === spellings[0] && reading === readings[0];
        const score = scorePriorityTags(spelling.tags) + (isPrimary ? 0 : SECONDARY_FORM_PENALTY);
        const key = `${spelling.text} ${reading.text}`;
        scores.set(key, Math.min(score, scores.get(key) ?? Infinity));
      }
    }
  }
  return scores;
}

/** Returns EDICT's common words that contain a kanji, commonest first. */
export function extractCommonWords(edictText: string, freedictText: string): CommonWord[] {
  const scores = parsePriorityScores(freedictText);
  const wordsByKey = new Map<string, Omit<CommonWord, "rank"> & { score: number }>();
  for (const line of edictText.split("\n")) {
    const [, text = "", reading = "", body = ""] = COMMON_ENTRY_PATTERN.exec(line) ?? [];
    const key = `${text} ${reading}`;
    if (!KANJI_PATTERN.test(text) || wordsByKey.has(key)) continue;
    const senses = filterSenses(parseSenses(body));
    if (!senses[0]) continue;
    wordsByKey.set(key, {
      text,
      reading,
      isUsuallyKana: senses[0].tags.includes("uk"),
      senses: senses
        .slice(0, MAX_SENSE_COUNT)
        .map(({ glosses }) => glosses.slice(0, MAX_GLOSSES_PER_SENSE)),
      score: scores.get(key) ?? scorePriorityTags(""),
    });
  }
  return [...wordsByKey.values()]
    .sort((a, b) => a.score - b.score || a.text.length - b.text.length)
    .map(({ text, reading, isUsuallyKana, senses }, index) => ({
      text,
      reading,
      rank: index + 1,
      isUsuallyKana,
      senses,
    }));
}
