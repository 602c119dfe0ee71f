import { getWordId } from "../catalogue/words.ts";
import { parseWordEntry, readEntry } from "./entries.ts";
import { findMatches, isQueryTooLong } from "./find.ts";
import { spellInKana, toReadingKey } from "./reading-key.ts";
import type { WordHit } from "./result-list.ts";
import type { SearchIndex } from "./search-index.ts";
import type { SearchAnswer } from "./types.ts";
import { canInflect, deinflect, getFormsCost } from "./words/deinflect.ts";
import type { WordClass, WordMatch } from "./words/types.ts";

/** For a query of one word. A phrase gets the best match of each of its words. */
const MAX_WORD_COUNT = 4;

const KANJI = /[\u3400-\u9fff\uf900-\ufaff]|[\ud840-\ud8bf][\udc00-\udfff]/g;
/** A kanji that touches another kanji, kana, a digit or 々 is part of a word. */
const WRITTEN_WORD = new RegExp(
  `(?:${KANJI.source})(?:${KANJI.source}|[々ぁ-ヺ])|[\\dぁ-ヺー](?:${KANJI.source})`,
);

/** Returns the inflections that turn the word read as `reading` into `typedText`, if any do. */
function findForms(typedText: string, reading: string, wordClass: WordClass): readonly string[] {
  if (!canInflect(wordClass)) return [];
  const typedKana = spellInKana(toReadingKey(typedText));
  const kana = spellInKana(toReadingKey(reading));
  if (typedKana === "" || typedKana === kana) return [];
  const [likeliest] = deinflect(typedKana)
    .filter((candidate) => candidate.text === kana && candidate.wordClass === wordClass)
    .sort((a, b) => getFormsCost(a.forms) - getFormsCost(b.forms));
  return likeliest?.forms ?? [];
}

export function readWordHit(index: SearchIndex, hit: WordHit): WordMatch {
  if ("headword" in hit) return hit;
  const { text, wordClass } = readEntry(index.entries, hit.posting);
  const headword = parseWordEntry(text);
  return { headword, forms: findForms(hit.typedText, headword.reading, wordClass) };
}

/** Decodes only as many of `hits` as it takes to find `maxCount` different words. */
function readFirstWords(index: SearchIndex, hits: readonly WordHit[], maxCount: number) {
  const wordsById = new Map<string, WordMatch>();
  for (const hit of hits) {
    if (wordsById.size === maxCount) break;
    const word = readWordHit(index, hit);
    const id = getWordId(word.headword.text, word.headword.reading);
    if (!wordsById.has(id)) wordsById.set(id, word);
  }
  return [...wordsById.values()];
}

function selectWords(index: SearchIndex, wordHits: readonly WordHit[]): WordMatch[] {
  const typedTexts = wordHits.map((hit) => ("headword" in hit ? hit.headword.text : hit.typedText));
  if (new Set(typedTexts).size <= 1) return readFirstWords(index, wordHits, MAX_WORD_COUNT);
  const bestHits = wordHits.filter((_, rank) => typedTexts.indexOf(typedTexts[rank]!) === rank);
  return removeRepeatedWords(bestHits.map((hit) => readWordHit(index, hit)));
}

/** Keeps the first match of each headword. */
export function removeRepeatedWords(matches: readonly WordMatch[]): WordMatch[] {
  const ids = matches.map(({ headword }) => getWordId(headword.text, headword.reading));
  return matches.filter((_, rank) => ids.indexOf(ids[rank]!) === rank);
}

/** Returns everything that the index knows about `query`. */
export function answerQuery(index: SearchIndex, query: string): SearchAnswer {
  const { results, wordHits, filters = [] } = findMatches(index, query);
  const text = isQueryTooLong(query) || filters.length > 0 ? "" : query.normalize("NFKC");
  const typedKanji = [...new Set(text.match(KANJI))];
  return {
    results,
    words: selectWords(index, wordHits),
    filters,
    otherKanji: typedKanji.filter((kanji) => index.itemIndexesByCharacter[kanji] === undefined),
    hasWrittenWords: WRITTEN_WORD.test(text),
  };
}
