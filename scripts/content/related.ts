import type { Kanji } from "../../core/src/catalogue/types.ts";
import type { Definition } from "./definitions.ts";
import { groupByKeys } from "./group-by.ts";

type RelatedIds = Pick<Kanji, "usedInIds" | "siblingIds" | "lookAlikeIds">;

/** Returns a function that lists an item's related items, in the order of `path`. */
export function createRelatedLookup(
  path: readonly Definition[],
  lookAlikeGroups: readonly (readonly string[])[],
): (item: Definition) => RelatedIds {
  const usersById = groupByKeys(path, (item) => item.componentIds);
  const countUsers = (id: string) => usersById.get(id)?.length ?? 0;

  /** The main part has the most strokes. Of two such parts, the rarer is more distinctive. */
  function findMainPartId(item: Definition): string | undefined {
    return item.parts.toSorted(
      (a, b) =>
        b.strokeIndexes.length - a.strokeIndexes.length || countUsers(a.id) - countUsers(b.id),
    )[0]?.id;
  }

  const mainPartIds = new Map(path.map((item) => [item, findMainPartId(item)]));
  const groupsById = groupByKeys(lookAlikeGroups, (group) => group);
  const lookAlikesById = groupByKeys(path, (item) => groupsById.get(item.id)?.flat() ?? []);

  return function getRelatedIds(item) {
    const listOtherIds = (items: readonly Definition[] = []) =>
      items.filter((other) => other !== item).map((other) => other.id);
    const mainPartId = mainPartIds.get(item);
    const mainPartUsers = mainPartId ? usersById.get(mainPartId) : [];
    const usedInIds = listOtherIds(usersById.get(item.id));
    const lookAlikeIds = listOtherIds(lookAlikesById.get(item.id));
    const siblingIds = listOtherIds(
      mainPartUsers?.filter((other) => !other.isRadical && mainPartIds.get(other) === mainPartId),
    ).filter((id) => !lookAlikeIds.includes(id));
    return { usedInIds, siblingIds, lookAlikeIds };
  };
}
