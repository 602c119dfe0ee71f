import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { type ReportError, WHOLE_FILE } from "./errors.ts";
import { parseTsv, type TsvRow } from "./tsv.ts";

export function readTsvFile<Column extends string>(
  rootDirectory: string,
  file: string,
  columns: readonly Column[],
  reportError: ReportError,
): TsvRow<Column>[] {
  const filePath = path.join(rootDirectory, file);
  if (existsSync(filePath)) return parseTsv(readFileSync(filePath), file, columns, reportError);
  reportError(file, WHOLE_FILE, "the file is missing");
  return [];
}
