declare module "wink-lexicon" {
  /** WordNet's exception lists, from an irregular form to its base form. */
  const lexicon: Record<
    "wnNounExceptions" | "wnVerbExceptions" | "wnAdjectiveExceptions",
    Record<string, string>
  >;
  export default lexicon;
}
