/** Returns a uniformly distributed number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

/** Creates a deterministic source: a Weyl sequence mixed with MurmurHash3's finalizer constants. */
export function createSeededRandom(seed: number): RandomSource {
  let counter = seed | 0;
  return () => {
    counter = (counter + 0x9e3779b9) | 0;
    let hash = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
  };
}
