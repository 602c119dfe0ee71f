import { type Definition, type Definitions, getNamingFile } from "../definitions.ts";
import type { ReportError } from "../errors.ts";
import { groupByKeys } from "../group-by.ts";
import { listOwnNames, normalizeName } from "../story-markup.ts";

function getBaseId(item: Definition): string {
  return item.formOfId ?? item.id;
}

/** True for a form and its base, or for two forms of one base. */
function canShareName(a: Definition, b: Definition): boolean {
  return getBaseId(a) === getBaseId(b) || a.formOfId === b.id || b.formOfId === a.id;
}

/** Checks that each item has a keyword, and that no keyword or part name is ambiguous. */
export function checkNames(definitions: Definitions, reportError: ReportError): void {
  for (const item of definitions.values()) {
    if (!item.keyword) reportError(getNamingFile(item), item.id, "missing keyword");
  }
  for (const [name, items] of groupByKeys(definitions.values(), listOwnNames)) {
    for (const item of items) {
      const conflictingIds = items
        .filter((other) => !canShareName(item, other))
        .map((other) => other.id);
      if (conflictingIds.length === 0) continue;
      const column = normalizeName(item.keyword) === name ? "keyword" : "part_name";
      reportError(
        getNamingFile(item),
        item.id,
        `${column} "${name}" also names ${conflictingIds.join(" ")}`,
      );
    }
  }
}
