const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
const INSPECTED_LENGTH = 100_000;

export type ImportErrorCode = "too_large" | "not_text";

export class ImportError extends Error {
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode) {
    super(`Import rejected with code ${code}`);
    this.code = code;
  }
}

export function checkImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) throw new ImportError("too_large");
}

/** Rejects binary data, and text in another encoding, that was decoded as UTF-8. */
export function checkImportText(text: string): void {
  checkImportSize(text.length);
  const start = text.slice(0, INSPECTED_LENGTH);
  const countMatches = (pattern: RegExp) => start.match(pattern)?.length ?? 0;
  if (countMatches(/[\0\uFFFD]/g) > countMatches(/[ぁ-ヺ一-鿿]/g)) {
    throw new ImportError("not_text");
  }
}
