import type { Kanji, KanjiSummary } from "../../catalogue/types.ts";
import { flattenPath } from "../../writing/svg-path.ts";
import { measureFrame, POINTS_PER_STROKE, sketchStroke, type Frame } from "./sketch.ts";

/** Maps the stroke box onto printable ASCII. */
const CODE_OFFSET = 35;
const CODES_PER_UNIT = 0.8;

const SKETCH_LENGTH = 2 * POINTS_PER_STROKE;
const FRAME_LENGTH = 4;
/** A record is a stroke's sketch, then the frame of all the strokes up to and including it. */
export const RECORD_LENGTH = SKETCH_LENGTH + FRAME_LENGTH;

/** What a drawing is compared with: one record for each of an item's strokes. */
export interface Template {
  id: string;
  isRadical: boolean;
  strokeCount: number;
  records: Uint8Array;
}

/** Runs in the content build: parsing every stroke path would take a phone about a second. */
export function encodeTemplates(items: readonly Kanji[]): string {
  const encodedItems = items.map(({ strokes }) => {
    const sketches = strokes.map((path) => sketchStroke(flattenPath(path)));
    const values = sketches.flatMap((sketch, index) => {
      const { centerX, centerY, spreadX, spreadY } = measureFrame(
        sketches.slice(0, index + 1).flat(),
      );
      return [...sketch.flatMap(({ x, y }) => [x, y]), centerX, centerY, spreadX, spreadY];
    });
    // A spread is a divisor, so no value is rounded to zero.
    const codes = values.map(
      (value) => CODE_OFFSET + Math.max(1, Math.round(value * CODES_PER_UNIT)),
    );
    return String.fromCharCode(...codes);
  });
  return encodedItems.join("");
}

/** `items` must be those that were encoded, in the same order. */
export function decodeTemplates(encoded: string, items: readonly KanjiSummary[]): Template[] {
  let offset = 0;
  return items.map(({ id, isRadical, strokeCount }) => {
    const records = new Uint8Array(strokeCount * RECORD_LENGTH);
    for (let i = 0; i < records.length; i++) {
      records[i] = encoded.charCodeAt(offset + i) - CODE_OFFSET;
    }
    offset += records.length;
    return { id, isRadical, strokeCount, records };
  });
}

/** Returns the frame of the template's first `strokeCount` strokes. */
export function readFrame({ records }: Template, strokeCount: number): Frame {
  const offset = (strokeCount - 1) * RECORD_LENGTH + SKETCH_LENGTH;
  return {
    centerX: records[offset]!,
    centerY: records[offset + 1]!,
    spreadX: records[offset + 2]!,
    spreadY: records[offset + 3]!,
  };
}
