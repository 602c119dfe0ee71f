import { getPartName } from "../../../core/src/catalogue/names.ts";
import type { CompiledItem } from "../compile.ts";
import { getComponents } from "../definitions.ts";
import { findUncoveredStrokes, formatStrokeNumbers } from "../part-notation.ts";
import type { Draft } from "./load-draft.ts";
import { describePartPosition } from "./part-position.ts";

const MAX_LISTED_USER_COUNT = 4;

function describeShape(item: CompiledItem, draft: Draft): string {
  if (item.parts.length === 0) return `undivided, ${item.strokeCount}-stroke`;
  const descriptions = getComponents(item, draft.itemsById).map((component) => {
    const positions = item.parts
      .filter((part) => part.id === component.id)
      .map((part) => describePartPosition(part, item));
    const repetition = positions.length > 1 ? ` ×${positions.length}` : "";
    return `${component.id} *${getPartName(component)}*${repetition} (${positions.join(", ")})`;
  });
  const strokeIndexes = findUncoveredStrokes(item);
  if (strokeIndexes.length > 0) {
    const position = describePartPosition({ id: "", strokeIndexes }, { ...item, parts: [] });
    descriptions.push(`unnamed stroke ${formatStrokeNumbers(strokeIndexes)} (${position})`);
  }
  return descriptions.join(" + ");
}

function findIdsWithSameParts(item: CompiledItem, draft: Draft): string[] {
  const [firstComponent] = getComponents(item, draft.itemsById);
  const partKey = item.componentIds.toSorted().join();
  return (firstComponent?.usedInIds ?? []).filter(
    (id) => id !== item.id && draft.itemsById.get(id)?.componentIds.toSorted().join() === partKey,
  );
}

/** Returns one line with all that a writer needs for the story of `item`. Names carry their marks. */
export function formatBrief(item: CompiledItem, draft: Draft): string {
  const listKeywords = (ids: readonly string[]) =>
    ids.map((id) => `${id} ${draft.itemsById.get(id)?.keyword}`).join(", ");
  const optionalFields = {
    "own part name": item.partName && `**${item.partName}**`,
    "form of": item.formOfId && listKeywords([item.formOfId]),
    also: item.meanings.slice(1).join(", "),
    words: item.words.map((word) => `${word.text} ${word.gloss}`).join(", "),
    "used in": item.isRadical && item.usedInIds.slice(0, MAX_LISTED_USER_COUNT).join(""),
    like: listKeywords(item.lookAlikeIds),
    "same parts": listKeywords(findIdsWithSameParts(item, draft)),
    story: draft.content.stories.get(item.id)?.story,
  };
  return [
    `${item.pathOrder} ${item.id} **${item.keyword}**`,
    describeShape(item, draft),
    ...Object.entries(optionalFields).flatMap(([label, value]) =>
      value ? `${label}: ${value}` : [],
    ),
  ].join(" | ");
}
