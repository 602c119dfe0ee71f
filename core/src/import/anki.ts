const HEADER_BLOCK = /^(?:#[a-z ]+:.*(?:\n+|$))+/i;
const HEADER_LINE = /^#([a-z ]+):(.*)$/gim;

const METADATA_KEYS = ["guid column", "notetype column", "deck column", "tags column"];

const DELIMITERS_BY_NAME = new Map([
  ["tab", "\t"],
  ["comma", ","],
  ["semicolon", ";"],
  ["pipe", "|"],
  ["colon", ":"],
  ["space", " "],
]);

/** Separates the `#key:value` lines that start an Anki text export from its rows. */
export function splitAnkiHeaders(text: string) {
  const [block = ""] = HEADER_BLOCK.exec(text) ?? [];
  const values = new Map(
    Array.from(block.matchAll(HEADER_LINE), ([, key = "", value]) => [key.toLowerCase(), value]),
  );
  const getColumnIndex = (key: string) => parseInt(values.get(key) ?? "0", 10) - 1;
  const body = `${values.get("columns") ?? ""}\n${text.slice(block.length)}`;
  const delimiter = DELIMITERS_BY_NAME.get(values.get("separator")?.trim().toLowerCase() ?? "");
  return {
    body,
    isAnkiExport: values.has("separator"),
    // A spreadsheet that saves the export with another delimiter leaves this header as it was.
    delimiter: delimiter && body.includes(delimiter) ? delimiter : undefined,
    /** -1 without such a column. */
    noteTypeIndex: getColumnIndex("notetype column"),
    metadataIndexes: METADATA_KEYS.map(getColumnIndex),
  };
}
