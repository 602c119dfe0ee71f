import { exitWithUsage } from "../errors.ts";
import { ROOT_DIRECTORY } from "../files.ts";
import { formatBrief } from "../tools/brief.ts";
import { loadDraft } from "../tools/load-draft.ts";
import { SELECTION_USAGE, selectItems } from "../tools/select-items.ts";

const draft = loadDraft(ROOT_DIRECTORY);
const items = selectItems(process.argv.slice(2), draft);
if (items.length === 0) exitWithUsage(`npm run content:brief -- ${SELECTION_USAGE}`);

console.log(items.map((item) => formatBrief(item, draft)).join("\n"));
