// The index stores integers as UTF-16 units, so they are read in place and need no parsing.

/** Above ASCII, so that no packed integer reads as a separator. */
const FIRST_CODE_UNIT = 0x80;
const UNIT_BITS = 15;
export const UNIT_LIMIT = 2 ** UNIT_BITS;

/** Packs each 15-bit integer into one unit. */
export function packIntegers(values: readonly number[]): string {
  const invalid = values.find(
    (value) => !Number.isInteger(value) || value < 0 || value >= UNIT_LIMIT,
  );
  if (invalid !== undefined) {
    throw new RangeError(`values must be integers from 0 to ${UNIT_LIMIT - 1}, got ${invalid}`);
  }
  return String.fromCharCode(...values.map((value) => value + FIRST_CODE_UNIT));
}

export function readInteger(packed: string, offset: number): number {
  return packed.charCodeAt(offset) - FIRST_CODE_UNIT;
}

/** Packs each 30-bit integer into two units. */
export function packWideIntegers(values: readonly number[]): string {
  return packIntegers(
    values.flatMap((value) => [Math.floor(value / UNIT_LIMIT), value % UNIT_LIMIT]),
  );
}

export function readWideInteger(packed: string, offset: number): number {
  const high = packed.charCodeAt(offset) - FIRST_CODE_UNIT;
  const low = packed.charCodeAt(offset + 1) - FIRST_CODE_UNIT;
  return (high << UNIT_BITS) | low;
}
