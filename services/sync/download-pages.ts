import type { DownloadPage, SyncDigest } from "@sumizora/core";

export interface Download<Row> {
  rows: Row[];
  cursor: number;
  /** Covers every row that the server holds up to `cursor`, not only `rows`. */
  digest: SyncDigest;
}

/** Fetches every page after `startCursor`. */
export async function downloadPages<Page extends DownloadPage, Row>(
  fetchPage: (cursor: number) => Promise<Page>,
  getRows: (page: Page) => Row[],
  startCursor: number,
): Promise<Download<Row>> {
  let page = await fetchPage(startCursor);
  const rows = [...getRows(page)];
  while (page.hasMore) {
    page = await fetchPage(page.cursor);
    rows.push(...getRows(page));
  }
  return { rows, cursor: page.cursor, digest: page.digest };
}
