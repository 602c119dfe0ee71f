import { createFinder, loadCatalogue } from "@sumizora/core";

import { createLazyResource } from "@/services/lazy-resource";

async function loadFinder() {
  return createFinder(await loadCatalogue());
}

export const finderResource = createLazyResource(loadFinder);

export const textReaderResource = createLazyResource(async () =>
  (await loadFinder()).loadTextReader(),
);
