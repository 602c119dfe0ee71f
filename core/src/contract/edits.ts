import { z } from "zod";

/** A last-writer-wins value that devices change offline. */
export interface Edit<Value> {
  value: Value;
  /** Epoch milliseconds, raised where needed to exceed the edit that this one replaced. */
  editedAt: number;
}

export function createEditSchema<Value extends z.ZodType>(valueSchema: Value) {
  return z.object({ value: valueSchema, editedAt: z.int() });
}

/** Creates an edit that supersedes `previous`, even when the clock is behind it. */
export function createEdit<Value>(
  value: Value,
  now: number,
  previous?: Edit<unknown>,
): Edit<Value> {
  return { value, editedAt: previous ? Math.max(now, previous.editedAt + 1) : now };
}

/** Equal timestamps are ordered by value, so that every replica selects the same edit. */
export function isLaterEdit(edit: Edit<unknown>, current: Edit<unknown> | undefined): boolean {
  if (!current) return true;
  if (edit.editedAt !== current.editedAt) return edit.editedAt > current.editedAt;
  return JSON.stringify(edit.value) > JSON.stringify(current.value);
}
