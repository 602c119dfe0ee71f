import path from "node:path";

import { SEARCH_TABLES } from "../../search/files.ts";
import { loadSearchTables } from "../../search/tables.ts";
import { exitWithUsage, failWithErrors } from "../errors.ts";
import { CONTENT_FILES, ROOT_DIRECTORY, WORD_FILES } from "../files.ts";
import { loadContent } from "../load-content.ts";
import { listStoryFiles } from "../read-content.ts";

function findContentFile(filePath: string): string {
  return (
    [
      ...Object.values(CONTENT_FILES),
      ...WORD_FILES,
      ...Object.values(SEARCH_TABLES).map((table) => table.file),
      ...listStoryFiles(ROOT_DIRECTORY),
    ].find((file) => path.join(ROOT_DIRECTORY, file) === path.resolve(filePath)) ??
    exitWithUsage(`npm run content:check [FILE]\n${filePath} is not a table in content/.`)
  );
}

const selectedFile = process.argv[2] && findContentFile(process.argv[2]);
const { content, definitions, errors } = loadContent(ROOT_DIRECTORY);
errors.push(...loadSearchTables(ROOT_DIRECTORY, definitions).errors);
// With no definitions, nothing was checked: the errors that stopped the run concern every file.
const shownErrors =
  selectedFile && definitions.size > 0
    ? errors.filter(({ file }) => file === selectedFile)
    : errors;

if (shownErrors.length > 0) {
  failWithErrors(shownErrors);
} else {
  console.log(`No errors in ${selectedFile ?? "content/"}.`);
  console.log(`${definitions.size} items, ${content.stories.size} stories.`);
}
