import type { IndexData } from "../src/search/search-index.ts";

/** `npm run content` writes the module. */
declare const searchIndex: IndexData;
export default searchIndex;
