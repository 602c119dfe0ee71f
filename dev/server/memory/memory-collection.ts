import {
  EMPTY_HEAD,
  type Sequenced,
  type SequenceRange,
  type SyncHead,
} from "@sumizora/server/sync/sync-store.ts";

export interface MemoryCollection<Row> {
  head: SyncHead;
  /** Keyed by the row's id. */
  entries: Map<string, Sequenced<Row>>;
}

export function createEmptyCollection<Row>(): MemoryCollection<Row> {
  return { head: EMPTY_HEAD, entries: new Map() };
}

export function listRange<Row>({ entries }: MemoryCollection<Row>, range: SequenceRange) {
  return [...entries.values()]
    .filter(({ sequence }) => sequence > range.after && sequence <= range.through)
    .sort((first, second) => first.sequence - second.sequence)
    .slice(0, range.limit);
}
