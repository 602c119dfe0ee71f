export interface ContentError {
  /** Relative to the repository root. */
  file: string;
  /** An item's character, a line such as "line 12", or `WHOLE_FILE`. */
  entry: string;
  message: string;
}

/** Records an error and returns, so that one run finds every error. */
export type ReportError = (file: string, entry: string, message: string) => void;

export const WHOLE_FILE = "whole file";

export function createErrorLog(): { errors: ContentError[]; reportError: ReportError } {
  const errors: ContentError[] = [];
  return { errors, reportError: (file, entry, message) => errors.push({ file, entry, message }) };
}

/** Prints `errors` and sets a failing exit code. */
export function failWithErrors(errors: readonly ContentError[]): void {
  for (const { file, entry, message } of errors) console.error(`${file}: ${entry}: ${message}`);
  console.error(`${errors.length} content ${errors.length === 1 ? "error" : "errors"}.`);
  process.exitCode = 1;
}

export function exitWithUsage(usage: string): never {
  console.error(`Usage: ${usage}`);
  process.exit(2);
}
