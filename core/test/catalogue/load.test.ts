import { expect, test, vi } from "vitest";

import { loadCatalogue } from "../../src/catalogue/load.ts";

test("loadCatalogue imports again after a failed download", async () => {
  vi.doMock("../../data/catalogue-details.js", () => Promise.reject(new Error("offline")));
  await expect(loadCatalogue()).rejects.toThrow();

  vi.doUnmock("../../data/catalogue-details.js");
  expect((await loadCatalogue()).itemsById.has("休")).toBe(true);
});
