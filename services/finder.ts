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
      (finder) => {
        // The first query compiles the search code, which would otherwise delay a keystroke.
        finder.find("ka");
        finderStore.setState({ finder, hasFailed: false });
      },
      () => finderStore.setState({ hasFailed: true }),
    );
}
