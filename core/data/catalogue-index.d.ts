/** JSON of `SummaryRow[]`. `npm run content` writes the module. */
declare const summariesJson: string;
export default summariesJson;
