import { expect, test, vi } from "vitest";

test("loadCatalogue imports again after a failed download", async () => {
  // Other files have already loaded the dataset into the shared module.
  vi.resetModules();
  const { loadCatalogue } = await import("../../src/catalogue/load.ts");
  vi.doMock("../../data/catalogue-details.js", () => Promise.reject(new Error("offline")));
  await expect(loadCatalogue()).rejects.toThrow();

  vi.doUnmock("../../data/catalogue-details.js");
  expect((await loadCatalogue()).itemsById.has("休")).toBe(true);
});
