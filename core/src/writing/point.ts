export interface Point {
  x: number;
  y: number;
}

export type Axis = keyof Point;

/** Side of the square coordinate space that stroke paths use. */
export const STROKE_BOX_SIZE = 109;
export const BOX_CENTER: Point = { x: STROKE_BOX_SIZE / 2, y: STROKE_BOX_SIZE / 2 };
