/** Radius of the disc that holds a star's kanji, in layout units. No two discs overlap. */
export const STAR_RADIUS = 10;
