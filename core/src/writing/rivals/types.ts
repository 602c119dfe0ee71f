/**
 * What can tell two kanji apart at one stroke:
 * - "start", "end": how far that end reaches past another stroke
 * - "ratio": its length against a parallel stroke's
 * - "length", "slant", "bend": its own form
 */
export type FeatureKind = "start" | "end" | "ratio" | "length" | "slant" | "bend";

export interface StrokeFeature {
  kind: FeatureKind;
  strokeIndex: number;
  /** Equal to `strokeIndex` for a feature of the stroke's own form. */
  otherIndex: number;
}

/** A feature, as measured on a kanji's model and on its rival's. */
export interface StrokeDifference extends StrokeFeature {
  value: number;
  rivalValue: number;
}

/** An item with as many strokes, which could pass for the kanji stroke by stroke. */
export interface Rival {
  id: string;
  differences: StrokeDifference[];
}
