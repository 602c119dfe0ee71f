import { getItems } from "../catalogue/lookup.ts";
import type { KanjiSummary } from "../catalogue/types.ts";
import type { SavedList, SetSource } from "../contract/sets.ts";
import { hashId } from "../contract/sync.ts";
import type { StudyScope } from "../scheduling/types.ts";
import { isMarked } from "./status.ts";
import { getTrickyReason } from "./tricky.ts";

export interface SetScope extends StudyScope {
  /** Keyed by list id. */
  lists: ReadonlyMap<string, SavedList>;
}

/** A list keeps the learner's order, and a deleted one is empty. */
export function listSetItems(source: SetSource, scope: SetScope): KanjiSummary[] {
  const { catalogue, itemStates, isLocked, lists } = scope;
  const countLapses = ({ id }: KanjiSummary) => itemStates.get(id)?.lapses ?? 0;
  switch (source.type) {
    case "level":
      return catalogue.items.filter(({ jlptLevel }) => jlptLevel === source.level);
    case "list":
      return getItems(catalogue, [...new Set(lists.get(source.listId)?.kanji)]);
    case "unsaved":
      return getItems(catalogue, [...new Set(source.kanji)]);
    case "tricky":
      return catalogue.items
        .filter((item) => !isLocked(item) && getTrickyReason(itemStates.get(item.id)) !== null)
        .sort((a, b) => countLapses(b) - countLapses(a));
    case "marked":
      return catalogue.items.filter(({ id }) => isMarked(itemStates.get(id)));
  }
}

/** Returns a short identifier that is the same on every device. */
export function getSetKey(source: SetSource): string {
  switch (source.type) {
    case "level":
      return `level:${source.level}`;
    case "list":
      return `list:${source.listId}`;
    case "unsaved":
      return `unsaved:${hashId(source.kanji)}`;
    default:
      return source.type;
  }
}
