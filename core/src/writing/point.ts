export interface Point {
  x: number;
  y: number;
}

/** Side of the square coordinate space that stroke paths use. */
export const STROKE_BOX_SIZE = 109;
