import { createFinder, loadCatalogue } from "@sumizora/core";

import { createLazyResource } from "@/services/lazy-resource";

export const finderResource = createLazyResource(async () => {
  const finder = await createFinder(await loadCatalogue());
  // The first query compiles the search code, which would otherwise delay a keystroke.
  finder.find("ka");
  return finder;
});
