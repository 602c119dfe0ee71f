import { z } from "zod";

import { getDayKey } from "./activity.ts";
import {
  decodeItem,
  decodeWord,
  encodeItem,
  encodeWord,
  type ItemRow,
  type WordRow,
} from "./state-rows.ts";
import type { DayActivity, LocalDate, Progress } from "./types.ts";

/** Increment when a grading rule or a row changes. New columns must be optional. */
const SNAPSHOT_VERSION = 3;

type DayRow = [
  date: LocalDate,
  reviews: number,
  xp: number,
  durationMs: number,
  sessionDurationMs: number,
  sessionKeys: readonly string[],
  /** Without it, the sessions share `sessionDurationMs` equally. */
  sessionDurationsMs?: readonly number[],
  timeZone?: string | null,
  firstAt?: number,
  lastAt?: number,
];

// The version determines the row layout. Validating each field would slow every launch.
const snapshotSchema = z.object({
  version: z.int().min(1).max(SNAPSHOT_VERSION),
  items: z.custom<ItemRow[]>(Array.isArray),
  words: z.custom<WordRow[]>(Array.isArray).default([]),
  days: z.custom<DayRow[]>(Array.isArray),
  totals: z.object({ reviews: z.number(), xp: z.number(), durationMs: z.number() }),
});

export function serializeProgress({ itemStates, wordStates, days, totals }: Progress): string {
  return JSON.stringify({
    version: SNAPSHOT_VERSION,
    items: Array.from(itemStates.values(), encodeItem),
    words: Array.from(wordStates, encodeWord),
    days: Array.from(days.values(), encodeDay),
    totals,
  } satisfies z.infer<typeof snapshotSchema>);
}

/** Returns null when `text` is corrupt or from a later release: call `foldReviews` instead. */
export function parseProgress(text: string): Progress | null {
  try {
    const { items, words, days, totals } = snapshotSchema.parse(JSON.parse(text));
    return {
      itemStates: new Map(items.map((row) => [row[0], decodeItem(row)])),
      wordStates: new Map(words.map((row) => [row[0], decodeWord(row)])),
      days: new Map(days.map((row) => [getDayKey(row[0], row[7]), decodeDay(row)])),
      totals,
    };
  } catch {
    return null;
  }
}

/** An earlier release's snapshot parses with default values, until the log is replayed. */
export function isSnapshotCurrent(text: string): boolean {
  return text.startsWith(`{"version":${SNAPSHOT_VERSION},`);
}

function encodeDay(day: DayActivity): DayRow {
  const durationsMs = day.sessions.map(([, durationMs]) => durationMs);
  return [
    day.date,
    day.reviews,
    day.xp,
    day.durationMs,
    durationsMs.reduce((sum, durationMs) => sum + durationMs, 0),
    day.sessions.map(([key]) => key),
    durationsMs,
    day.timeZone,
    day.firstAt,
    day.lastAt,
  ];
}

function decodeDay(row: DayRow): DayActivity {
  const firstAt = row[8] ?? Date.parse(`${row[0]}T12:00:00Z`);
  return {
    date: row[0],
    reviews: row[1],
    xp: row[2],
    durationMs: row[3],
    sessions: row[5].map((key, index) => [key, row[6]?.[index] ?? row[4] / row[5].length]),
    timeZone: row[7] ?? null,
    firstAt,
    lastAt: row[9] ?? firstAt,
  };
}
