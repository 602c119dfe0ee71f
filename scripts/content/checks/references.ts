import type { Definitions } from "../definitions.ts";
import type { ReportError } from "../errors.ts";
import { CONTENT_FILES } from "../files.ts";
import type { Content } from "../read-content.ts";
import { JOYO_IDS, toOfficialForms } from "../sources/kanjidic.ts";

function describeUnknownId(id: string): string {
  const officialForm = toOfficialForms(id);
  return officialForm === id
    ? `"${id}" is neither a jōyō kanji nor an item of ${CONTENT_FILES.components}`
    : `write ${id} in its official form, ${officialForm}`;
}

/** Checks that every character that names an item is one, and is defined in the right file. */
export function checkReferences(
  content: Content,
  definitions: Definitions,
  reportError: ReportError,
): void {
  function checkIds(file: string, entry: string, ids: readonly string[] = [entry]): void {
    for (const id of ids) if (!definitions.has(id)) reportError(file, entry, describeUnknownId(id));
  }

  for (const { file, item } of content.keywords.values()) {
    if (definitions.get(item)?.isRadical)
      reportError(file, item, "is not a jōyō kanji; remove this row");
  }
  for (const { file, item } of content.components.values()) {
    if (JOYO_IDS.has(item)) reportError(file, item, "is a jōyō kanji; remove this row");
  }
  for (const table of [
    content.keywords,
    content.parts,
    content.notes,
    content.vocabulary,
    content.stories,
  ]) {
    for (const { file, item } of table.values()) checkIds(file, item);
  }
  for (const { file, line, itemIds } of content.partNotes) checkIds(file, `line ${line}`, itemIds);
  for (const id of content.openingIds) checkIds(CONTENT_FILES.opening, id);
  for (const group of content.lookAlikeGroups) {
    if (new Set(group).size > 1) checkIds(CONTENT_FILES.lookAlikes, group.join(" "), group);
    else
      reportError(
        CONTENT_FILES.lookAlikes,
        group.join(" "),
        "expected two or more space-separated items",
      );
  }
  for (const { id, componentIds, formOfId, aliases } of definitions.values()) {
    checkIds(CONTENT_FILES.parts, id, componentIds);
    if (formOfId) checkIds(CONTENT_FILES.components, id, [formOfId]);
    if (formOfId === id) reportError(CONTENT_FILES.components, id, "form_of is the item itself");
    if (aliases.some((alias) => [...alias].length > 1)) {
      reportError(CONTENT_FILES.components, id, "aliases must be space-separated characters");
    }
  }
}
