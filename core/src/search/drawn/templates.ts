import type { Kanji, KanjiSummary } from "../../catalogue/types.ts";
import type { Polyline } from "../../writing/polyline.ts";
import { flattenPath } from "../../writing/svg-path.ts";
import { splitAtCorners, splitTrajectory } from "./corners.ts";
import { measureFrame, POINTS_PER_STROKE, sketchStroke, type Frame } from "./sketch.ts";

/** Maps the stroke box onto printable ASCII. */
const CODE_OFFSET = 35;
const CODES_PER_UNIT = 0.8;
const TEMPLATE_SEPARATOR = " ";

export const SKETCH_LENGTH = 2 * POINTS_PER_STROKE;
const FRAME_LENGTH = 4;

/** What a drawing is compared with. In a set of lines, each line counts as a stroke. */
export interface Template {
  id: string;
  isRadical: boolean;
  /** From 0 for the first item of the path to 1 for the last. */
  rarity: number;
  strokeCount: number;
  /** Each stroke's sketch, then frames. The last frame is of all the strokes, the one before of one fewer. */
  records: Uint8Array;
}

export interface TemplateSets<TemplateSet> {
  /** The only set with the frames of unfinished drawings. */
  strokes: TemplateSet;
  lines: TemplateSet;
  trajectories: TemplateSet;
}

function encodeTemplate(strokes: readonly Polyline[], frameCount: number): string {
  const sketches = strokes.map(sketchStroke);
  const frames = Array.from({ length: frameCount }, (_, index) =>
    measureFrame(sketches.slice(0, sketches.length - frameCount + index + 1).flat()),
  );
  const values = [
    ...sketches.flat().flatMap(({ x, y }) => [x, y]),
    ...frames.flatMap((frame) => [frame.centerX, frame.centerY, frame.spreadX, frame.spreadY]),
  ];
  // A spread is a divisor, so no value is rounded to zero.
  const codes = values.map((value) => Math.max(1, Math.round(value * CODES_PER_UNIT)));
  return String.fromCharCode(...[strokes.length, ...codes].map((code) => CODE_OFFSET + code));
}

/** Runs in the content build: parsing every stroke path would take a phone about a second. */
export function encodeTemplates(items: readonly Kanji[]): TemplateSets<string> {
  const drawings = items.map((item) => item.strokes.map((path) => flattenPath(path)));
  const encodeSet = (encode: (strokes: Polyline[]) => string) =>
    drawings.map(encode).join(TEMPLATE_SEPARATOR);
  return {
    strokes: encodeSet((strokes) => encodeTemplate(strokes, strokes.length)),
    lines: encodeSet((strokes) => encodeTemplate(splitAtCorners(strokes).flat(), 1)),
    trajectories: encodeSet((strokes) => encodeTemplate(splitTrajectory(strokes), 1)),
  };
}

/** `items` must be those that were encoded, in the same order. */
export function decodeTemplates(encodedSet: string, items: readonly KanjiSummary[]): Template[] {
  return encodedSet.split(TEMPLATE_SEPARATOR).map((encoded, index) => {
    const { id, isRadical } = items[index]!;
    const records = new Uint8Array(encoded.length - 1);
    for (let i = 0; i < records.length; i++) records[i] = encoded.charCodeAt(i + 1) - CODE_OFFSET;
    const strokeCount = encoded.charCodeAt(0) - CODE_OFFSET;
    return { id, isRadical, rarity: index / items.length, strokeCount, records };
  });
}

/** Returns the frame of the template's first `strokeCount` strokes. */
export function readFrame(template: Template, strokeCount: number): Frame {
  const { records } = template;
  const offset = records.length - (template.strokeCount - strokeCount + 1) * FRAME_LENGTH;
  return {
    centerX: records[offset]!,
    centerY: records[offset + 1]!,
    spreadX: records[offset + 2]!,
    spreadY: records[offset + 3]!,
  };
}
