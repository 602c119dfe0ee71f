import type { Definitions } from "../definitions.ts";
import { type ReportError, WHOLE_FILE } from "../errors.ts";
import { CONTENT_FILES } from "../files.ts";
import { measureSplitLimits } from "../targets.ts";

export function checkSplitLimits(definitions: Definitions, reportError: ReportError): void {
  for (const { name, measured, target, isMet } of measureSplitLimits([...definitions.values()])) {
    if (!isMet)
      reportError(CONTENT_FILES.parts, WHOLE_FILE, `${name}: ${measured}; expected ${target}`);
  }
}
