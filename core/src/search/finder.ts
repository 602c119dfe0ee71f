import type { Catalogue } from "../catalogue/types.ts";
import { answerQuery, readWordHit } from "./answer.ts";
import { loadDrawnMatcher } from "./drawn/index.ts";
import { findMatches, isQueryTooLong, SEARCH_LENGTH_LIMIT } from "./find.ts";
import { normalizeText } from "./normalize.ts";
import { selectParts } from "./part-selection.ts";
import { createPartTreeLookup } from "./part-tree.ts";
import { getOwnValue, type SearchIndex, toStandardForm } from "./search-index.ts";
import type { Finder } from "./types.ts";
import { describeCounter, findCounts } from "./words/counters.ts";
import { loadDictionary } from "./words/dictionary.ts";
import { splitText } from "./words/split-text.ts";
import type { Headword } from "./words/types.ts";

/** Loads the dictionary only for a word that the index lacks. */
async function lookUpWord(index: SearchIndex, text: string, reading: string) {
  const isWanted = (word: Headword) => word.text === text && word.reading === reading;
  const indexedWords = [
    ...findMatches(index, reading).wordHits.map((hit) => readWordHit(index, hit).headword),
    ...findCounts(text, index.counters).map((count) => count.headword),
    ...index.counters.map(describeCounter),
  ];
  return indexedWords.find(isWanted) ?? (await loadDictionary()).lexicon(text).find(isWanted);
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
    async splitIntoWords(text) {
      if (isQueryTooLong(text)) {
        throw new RangeError(`text must have at most ${SEARCH_LENGTH_LIMIT} characters`);
      }
      return splitText(text, {
        lexicon: (await loadDictionary()).lexicon,
        counters: index.counters,
        toStandardForm: (character) => toStandardForm(index, character),
      });
    },
    lookUpWord: (text, reading) => lookUpWord(index, text, reading),
    describeKanji: async (character) => (await loadDictionary()).describeKanji(character),
    resolveId(text) {
      const itemIndex = getOwnValue(index.itemIndexesByCharacter, normalizeText(text));
      return itemIndex === undefined ? undefined : index.itemIds[itemIndex];
    },
    pickerPartIds: index.pickerPartIds,
  };
}
