import { isDue } from "../progress/memory.ts";
import type { ItemState, LocalDate, WritingState } from "../progress/types.ts";
import type { SessionCard } from "./cards.ts";
import { sortByKey } from "./sampling.ts";
import type { SessionOptions, StudyScope } from "./types.ts";
import { getPracticeRank, getWeakness } from "./weakness.ts";

/** Lower than the threshold for meanings, because writing is forgotten sooner. */
const WEAK_WRITING_THRESHOLD = 0.4;

/** Above this weakness, a first card from memory is likely to fail. */
const RECENT_TRACE_THRESHOLD = 1;

type TracedState = ItemState & { writing: WritingState };

export function createWritingCard(state: ItemState, options: SessionOptions): SessionCard {
  const hasGuide = options.guideAlwaysShown || !canWriteFromMemory(state, options.today);
  return { kanjiId: state.kanjiId, kind: "writing", hasGuide };
}

export function canWriteFromMemory({ writing }: ItemState, today: LocalDate): boolean {
  // Not `<`: a trace that was dated by a wrong clock must not keep the guide on.
  return writing !== null && writing.tracedOn !== today;
}

export function isKanji({ kanjiId }: ItemState, { catalogue }: StudyScope): boolean {
  return catalogue.itemsById.get(kanjiId)?.isRadical === false;
}

/**
 * Returns the items for up to `count` writing slots. Weak writings come first and one spare slot
 * admits a new item, so kanji enter writing only as fast as the slots can keep them.
 */
export function selectWritings(
  states: readonly ItemState[],
  count: number,
  options: SessionOptions,
): ItemState[] {
  const { guideAlwaysShown, now, today } = options;
  // A part is traced once. A kanji returns, from the day after it was traced.
  const writableStates = states.filter(
    (state) => !isTraced(state) || (isKanji(state, options) && canWriteFromMemory(state, today)),
  );
  const dueStates = writableStates.filter(
    (state) => !state.needsRecall && isDue(state.writing ?? state, now),
  );
  if (guideAlwaysShown) return rankWritings(dueStates, options).slice(0, count);
  return [...listWeakWritings(writableStates, now), ...selectNewWriting(dueStates, now)].slice(
    0,
    count,
  );
}

/** Orders `states` for practice: weak writings, and then the others by `getPracticeRank`. */
export function rankWritings(
  states: readonly ItemState[],
  { guideAlwaysShown, now, today }: SessionOptions,
): ItemState[] {
  // Tracing does not change a writing's weakness.
  if (guideAlwaysShown) return sortByKey(states, ({ writingPasses }) => writingPasses);
  const rankedStates = sortByKey(states, (state) =>
    getPracticeRank(canWriteFromMemory(state, today) ? state.writing : null, state.lastOrder, now),
  );
  return [...new Set([...listWeakWritings(states, now), ...rankedStates])];
}

function listWeakWritings(states: readonly ItemState[], now: number): ItemState[] {
  const weakStates = states
    .filter(isTraced)
    .filter((state) => isGraded(state) && getWeakness(state.writing, now) > WEAK_WRITING_THRESHOLD);
  return sortByKey(weakStates, ({ writing }) => -getWeakness(writing, now));
}

/** Returns at most one item: a recently traced kanji, or else the first on the path. */
function selectNewWriting(states: readonly ItemState[], now: number): ItemState[] {
  const newStates = states.filter((state) => !isGraded(state));
  const recentStates = newStates.filter(
    ({ writing }) => writing && getWeakness(writing, now) <= RECENT_TRACE_THRESHOLD,
  );
  return [...recentStates, ...newStates].slice(0, 1);
}

function isTraced(state: ItemState): state is TracedState {
  return state.writing !== null;
}

/** Tells whether the kanji has been asked for from memory. */
function isGraded({ writing }: ItemState): boolean {
  return writing !== null && writing.consecutivePasses + writing.lapses > 0;
}
