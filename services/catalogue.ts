import { loadCatalogue, type Catalogue } from "@sumizora/core";
import { createStore } from "zustand/vanilla";

interface CatalogueState {
  catalogue?: Catalogue;
  /** The web downloads the dataset as a separate script, which can fail on a first visit. */
  hasFailed: boolean;
}

export const catalogueStore = createStore<CatalogueState>(() => ({ hasFailed: false }));

export function requestCatalogue(): void {
  if (catalogueStore.getState().catalogue) return;
  loadCatalogue().then(
    (catalogue) => catalogueStore.setState({ catalogue, hasFailed: false }),
    () => catalogueStore.setState({ hasFailed: true }),
  );
}
