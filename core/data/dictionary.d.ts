import type { DictionaryData } from "../src/search/words/dictionary.ts";

/** `npm run content` writes the module. */
declare const dictionary: DictionaryData;
export default dictionary;
