import type { Catalogue } from "../catalogue/types.ts";
import { answerQuery, readWordHit } from "./answer.ts";
import { loadDrawnMatcher } from "./drawn/index.ts";
import { findMatches, isQueryTooLong, SEARCH_LENGTH_LIMIT } from "./find.ts";
import { normalizeText } from "./normalize.ts";
import { selectParts } from "./part-selection.ts";
import { createPartTreeLookup } from "./part-tree.ts";
import { getOwnValue, type SearchIndex, toStandardForm } from "./search-index.ts";
import type { Finder, TextReader } from "./types.ts";
import { describeCounter, findCounts } from "./words/counters.ts";
import { loadDictionary } from "./words/dictionary.ts";
import { splitText } from "./words/split-text.ts";
import type { Headword } from "./words/types.ts";

function findHeadword(words: readonly Headword[], text: string, reading: string) {
  return words.find((word) => word.text === text && word.reading === reading);
}

function lookUpIndexedWord(index: SearchIndex, text: string, reading: string) {
  const words = [
    ...findMatches(index, reading).wordHits.map((hit) => readWordHit(index, hit).headword),
    ...findCounts(text, index.counters).map((count) => count.headword),
    ...index.counters.map(describeCounter),
  ];
  return findHeadword(words, text, reading);
}

async function loadTextReader(index: SearchIndex): Promise<TextReader> {
  const { lexicon, describeKanji } = await loadDictionary();
  return {
    splitIntoWords(text) {
      if (isQueryTooLong(text)) {
        throw new RangeError(`text must have at most ${SEARCH_LENGTH_LIMIT} characters`);
      }
      return splitText(text, lexicon, index);
    },
    lookUpWord: (text, reading) => findHeadword(lexicon(text), text, reading),
    describeKanji,
  };
}

/** Loads the index that `npm run content` built for `catalogue`. On the web it is a download. */
export async function createFinder(catalogue: Catalogue): Promise<Finder> {
  const [{ default: data }, findDrawn] = await Promise.all([
    import("../../data/search-index.js"),
    loadDrawnMatcher(catalogue),
  ]);
  const { itemsById } = catalogue;
  const index: SearchIndex = {
    ...data,
    getItem: (itemIndex) => itemsById.get(data.itemIds[itemIndex]!)!,
    getPartTree: createPartTreeLookup(itemsById, data.itemIds, data.itemIndexesByCharacter),
  };
  return {
    find: (query) => findMatches(index, query).results,
    answerQuery: (query) => answerQuery(index, query),
    findDrawn,
    findByParts: (partIds) => selectParts(index, partIds),
    lookUpWord: (text, reading) => lookUpIndexedWord(index, text, reading),
    loadTextReader: () => loadTextReader(index),
    splitIntoWords: async (text) => (await loadTextReader(index)).splitIntoWords(text),
    resolveId(text) {
      const itemIndex = getOwnValue(index.itemIndexesByCharacter, normalizeText(text));
      return itemIndex === undefined ? undefined : index.itemIds[itemIndex];
    },
    resolveKanjiId(character) {
      const item = itemsById.get(toStandardForm(index, character.normalize("NFKC")));
      return item?.isRadical ? undefined : item?.id;
    },
    pickerPartIds: index.pickerPartIds,
  };
}
