import { z } from "zod";

import { getStageAndMastery } from "./grading.ts";
import type { DayActivity, ItemState, LocalDate, Progress } from "./types.ts";

/**
 * Increment when a grading rule changes. Older snapshots are then replayed, which needs a download
 * on a device that has evicted reviews, so prefer an optional column for a change of layout.
 */
const SNAPSHOT_VERSION = 1;

type ItemRow = [
  kanjiId: string,
  stability: number,
  lastReviewedAt: number | null,
  learnedOn: LocalDate | null,
  lastOrder: number,
  reviews: number,
  lapses: number,
  recallPasses: number,
  writingPasses: number,
];

type DayRow = [
  date: LocalDate,
  reviews: number,
  xp: number,
  durationMs: number,
  sessionDurationMs: number,
  sessionKeys: readonly string[],
  /** Without it, the sessions share `sessionDurationMs` equally. */
  sessionDurationsMs?: readonly number[],
];

// The version determines the row layout. Validating each field would slow every launch.
const snapshotSchema = z.object({
  version: z.literal(SNAPSHOT_VERSION),
  items: z.custom<ItemRow[]>(Array.isArray),
  days: z.custom<DayRow[]>(Array.isArray),
  totals: z.object({ reviews: z.number(), xp: z.number(), durationMs: z.number() }),
});

export function serializeProgress({ itemStates, days, totals }: Progress): string {
  return JSON.stringify({
    version: SNAPSHOT_VERSION,
    items: Array.from(itemStates.values(), encodeItem),
    days: Array.from(days, encodeDay),
    totals,
  } satisfies z.infer<typeof snapshotSchema>);
}

/** Returns null when `text` is corrupt or has another version: call `foldReviews` instead. */
export function parseProgress(text: string): Progress | null {
  try {
    const { items, days, totals } = snapshotSchema.parse(JSON.parse(text));
    const itemStates = new Map<string, ItemState>();
    const daysByDate = new Map<LocalDate, DayActivity>();
    items.forEach((row) => itemStates.set(row[0], decodeItem(row)));
    days.forEach((row) => daysByDate.set(row[0], decodeDay(row)));
    return { itemStates, days: daysByDate, totals };
  } catch {
    return null;
  }
}

function encodeItem(state: ItemState): ItemRow {
  return [
    state.kanjiId,
    state.stability,
    state.lastReviewedAt,
    state.learnedOn,
    state.lastOrder,
    state.reviews,
    state.lapses,
    state.recallPasses,
    state.writingPasses,
  ];
}

// Indexed access: this runs at launch, and an interpreter destructures arrays through an iterator.
function decodeItem(row: ItemRow): ItemState {
  const { stage, mastery } = getStageAndMastery(row[1], row[2]);
  return {
    kanjiId: row[0],
    stage,
    stability: row[1],
    lastReviewedAt: row[2],
    reviews: row[5],
    lapses: row[6],
    recallPasses: row[7],
    writingPasses: row[8],
    mastery,
    learnedOn: row[3],
    lastOrder: row[4],
  };
}

function encodeDay([date, day]: [LocalDate, DayActivity]): DayRow {
  const keys = day.sessions.map(([key]) => key);
  const durationsMs = day.sessions.map(([, durationMs]) => durationMs);
  const totalMs = durationsMs.reduce((sum, durationMs) => sum + durationMs, 0);
  const row = [date, day.reviews, day.xp, day.durationMs, totalMs, keys] as const;
  return keys.length > 1 ? [...row, durationsMs] : [...row];
}

function decodeDay(row: DayRow): DayActivity {
  return {
    reviews: row[1],
    xp: row[2],
    durationMs: row[3],
    sessions: row[5].map((key, index) => [key, row[6]?.[index] ?? row[4] / row[5].length]),
  };
}
