import { loadCatalogue } from "@sumizora/core";

import { createLazyResource } from "@/services/lazy-resource";

export const catalogueResource = createLazyResource(loadCatalogue);
