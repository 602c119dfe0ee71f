import { createFinder, loadCatalogue, type Finder } from "@sumizora/core";
import { createStore } from "zustand/vanilla";

interface FinderState {
  finder?: Finder;
  /** The web downloads the index as a separate script, which can fail on a first visit. */
  hasFailed: boolean;
}

export const finderStore = createStore<FinderState>(() => ({ hasFailed: false }));

export function requestFinder(): void {
  if (finderStore.getState().finder) return;
  loadCatalogue()
    .then(createFinder)
    .then(
      (finder) => finderStore.setState({ finder, hasFailed: false }),
      () => finderStore.setState({ hasFailed: true }),
    );
}
