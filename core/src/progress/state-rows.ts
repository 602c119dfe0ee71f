import { getStageAndMastery } from "./meaning.ts";
import type { ItemState, LocalDate, MeaningState, Memory, WordState } from "./types.ts";

type MemoryRow = [
  stability: number,
  lastReviewedAt: number | null,
  lapses: number,
  consecutivePasses: number,
];

type MeaningRow = [
  memory: MemoryRow,
  reviews: number,
  recallPasses: number,
  learnedOn: LocalDate | null,
  stateBeforeMark: MeaningRow | null,
];

export type ItemRow = [
  kanjiId: string,
  stability: number,
  lastReviewedAt: number | null,
  learnedOn: LocalDate | null,
  lastOrder: number,
  reviews: number,
  lapses: number,
  recallPasses: number,
  writingPasses: number,
  consecutivePasses?: number,
  stateBeforeMark?: MeaningRow | null,
  writing?: [memory: MemoryRow, tracedOn: LocalDate] | null,
  needsRecall?: boolean,
  mistakenForIds?: readonly string[],
];

export type WordRow = [
  wordId: string,
  memory: MemoryRow,
  lastOrder: number,
  lastResult?: WordState["lastResult"],
];

export function encodeItem(state: ItemState): ItemRow {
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
    state.consecutivePasses,
    state.stateBeforeMark && encodeMeaning(state.stateBeforeMark),
    state.writing && [encodeMemory(state.writing), state.writing.tracedOn],
    state.needsRecall,
    state.mistakenForIds,
  ];
}

// Indexed access: this runs at launch, and an interpreter destructures arrays through an iterator.
export function decodeItem(row: ItemRow): ItemState {
  const { stage, mastery } = getStageAndMastery({ stability: row[1], lastReviewedAt: row[2] });
  return {
    kanjiId: row[0],
    stage,
    mastery,
    stability: row[1],
    lastReviewedAt: row[2],
    learnedOn: row[3],
    lastOrder: row[4],
    reviews: row[5],
    lapses: row[6],
    recallPasses: row[7],
    writingPasses: row[8],
    consecutivePasses: row[9] ?? 0,
    stateBeforeMark: row[10] ? decodeMeaning(row[10]) : null,
    writing: row[11] ? { ...decodeMemory(row[11][0]), tracedOn: row[11][1] } : null,
    needsRecall: row[12] ?? false,
    mistakenForIds: row[13] ?? [],
  };
}

export function encodeWord([wordId, state]: [string, WordState]): WordRow {
  return [wordId, encodeMemory(state), state.lastOrder, state.lastResult];
}

export function decodeWord(row: WordRow): WordState {
  return { ...decodeMemory(row[1]), lastOrder: row[2], lastResult: row[3] ?? null };
}

function encodeMeaning(state: MeaningState): MeaningRow {
  return [
    encodeMemory(state),
    state.reviews,
    state.recallPasses,
    state.learnedOn,
    state.stateBeforeMark && encodeMeaning(state.stateBeforeMark),
  ];
}

function decodeMeaning(row: MeaningRow): MeaningState {
  return {
    ...decodeMemory(row[0]),
    reviews: row[1],
    recallPasses: row[2],
    learnedOn: row[3],
    stateBeforeMark: row[4] && decodeMeaning(row[4]),
  };
}

function encodeMemory(memory: Memory): MemoryRow {
  return [memory.stability, memory.lastReviewedAt, memory.lapses, memory.consecutivePasses];
}

function decodeMemory(row: MemoryRow): Memory {
  return { stability: row[0], lastReviewedAt: row[1], lapses: row[2], consecutivePasses: row[3] };
}
