import { exitWithUsage } from "../errors.ts";
import { ROOT_DIRECTORY } from "../files.ts";
import { writeOutputFile } from "../output-files.ts";
import { renderContactSheet } from "../tools/contact-sheet.ts";
import { loadDraft } from "../tools/load-draft.ts";
import { SELECTION_USAGE, selectItems } from "../tools/select-items.ts";

const ITEMS_PER_SHEET = 80;

const draft = loadDraft(ROOT_DIRECTORY);
const items = selectItems(process.argv.slice(2), draft);
if (items.length === 0) exitWithUsage(`npm run content:sheets -- ${SELECTION_USAGE}`);

for (let start = 0; start < items.length; start += ITEMS_PER_SHEET) {
  const file = `.cache/sheets/${start / ITEMS_PER_SHEET + 1}.html`;
  const html = renderContactSheet(items.slice(start, start + ITEMS_PER_SHEET), draft);
  writeOutputFile(ROOT_DIRECTORY, { file, bytes: Buffer.from(html) });
  console.log(file);
}
