/** `npm run content` writes the module. Both arrays are in path order. */
declare const catalogueDetails: {
  /** JSON of `DetailRow[]`. */
  detailsJson: string;
  /** JSON of `string[][]`. Separate because engines store an ASCII string in half the memory. */
  strokesJson: string;
};
export default catalogueDetails;
