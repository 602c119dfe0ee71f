import { createFinder, loadCatalogue } from "../../src/index.ts";

export const catalogue = await loadCatalogue();
export const finder = await createFinder(catalogue);
export const joyo = catalogue.items.filter((item) => !item.isRadical);

export const listIds = (results: readonly { id: string }[]) => results.map(({ id }) => id);
export const findIds = (query: string) => listIds(finder.find(query));
