import svgpath from "svgpath";

import { BOX_CENTER } from "../../core/src/writing/point.ts";

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The longer side of an enlarged cut-out, close to that of a simple kanji such as 日. */
const CUT_OUT_SIZE = 76;
const MAX_CUT_OUT_SCALE = 1.8;
const CURVE_SAMPLE_POSITIONS = Array.from({ length: 9 }, (_, index) => index / 8);

/** Rounds a path to one decimal, as relative commands. */
export function compactStrokePath(pathData: string): string {
  // Rounding absolute coordinates first keeps errors from accumulating along the stroke.
  return svgpath(pathData).abs().round(1).rel().round(1).toString();
}

function evaluateCubic(p0: number, p1: number, p2: number, p3: number, t: number): number {
  const u = 1 - t;
  return u * u * u * p0 + 3 * u * u * t * p1 + 3 * u * t * t * p2 + t * t * t * p3;
}

export function measureBounds(strokes: readonly string[]): Bounds {
  const xs: number[] = [];
  const ys: number[] = [];
  for (const stroke of strokes) {
    svgpath(stroke)
      .abs()
      .unshort()
      .iterate((segment, _index, x0, y0) => {
        if (segment[0] !== "C") return;
        const [, x1, y1, x2, y2, x3, y3] = segment;
        for (const t of CURVE_SAMPLE_POSITIONS) {
          xs.push(evaluateCubic(x0, x1, x2, x3, t));
          ys.push(evaluateCubic(y0, y1, y2, y3, t));
        }
      });
  }
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

/** Enlarges and centres strokes that were cut from a kanji, keeping their aspect ratio. */
export function fitStrokesToBox(strokes: readonly string[]): string[] {
  const { left, top, right, bottom } = measureBounds(strokes);
  const longerSide = Math.max(right - left, bottom - top);
  const scale = Math.min(MAX_CUT_OUT_SCALE, Math.max(1, CUT_OUT_SIZE / longerSide));
  return strokes.map((stroke) =>
    svgpath(stroke)
      .abs()
      .translate(-(left + right) / 2, -(top + bottom) / 2)
      .scale(scale)
      .translate(BOX_CENTER.x, BOX_CENTER.y)
      .toString(),
  );
}
