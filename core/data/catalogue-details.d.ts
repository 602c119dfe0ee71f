/** `npm run content` writes the module. */
declare const catalogueDetails: {
  /** JSON of `DetailRow[]`, in path order. */
  detailsJson: string;
  /** JSON of `string[][]`. Separate because engines store an ASCII string in half the memory. */
  strokesJson: string;
  /** JSON of `WordRow[]`. */
  wordsJson: string;
  /** JSON of `[variant, kanjiId][]`. */
  variantsJson: string;
};
export default catalogueDetails;
