export type MissReason =
  /** It matches a stroke that comes later. */
  | "later"
  /** It matches a stroke that is already written. */
  | "repeated"
  /** It belongs before the previous stroke, which had passed for it. */
  | "swapped"
  | "reversed"
  | "tooShort"
  | "tooLong"
  /** It is a straight line where the model turns a corner. */
  | "straightened"
  | "wrongShape"
  | "wrongPosition";

/** A "tap" is too small to be an attempt at a stroke, so it does not count as a miss. */
export type StrokeVerdict = { ok: true } | { ok: false; reason: MissReason | "tap" };
