import { checkFormulas } from "./checks/formulas.ts";
import { checkGlyphs } from "./checks/glyphs.ts";
import { checkSplitLimits } from "./checks/limits.ts";
import { checkMainReadings } from "./checks/main-readings.ts";
import { checkNames } from "./checks/names.ts";
import { checkOpening } from "./checks/opening.ts";
import { checkParts } from "./checks/parts.ts";
import { checkReferences } from "./checks/references.ts";
import { checkSoundParts } from "./checks/sound-parts.ts";
import { checkMissingStories, checkStories } from "./checks/stories.ts";
import { checkWordEntries, checkWordReadings, checkWordRows } from "./checks/words.ts";
import { defineItems, type Definitions } from "./definitions.ts";
import { type ContentError, createErrorLog } from "./errors.ts";
import { type Content, readContent } from "./read-content.ts";
import { compileWords } from "./words/compile-words.ts";

interface LoadedContent {
  content: Content;
  definitions: Definitions;
  errors: ContentError[];
}

/** Reads `content/` in `rootDirectory` and runs every check. Writes nothing. */
export function loadContent(rootDirectory: string): LoadedContent {
  const { errors, reportError } = createErrorLog();
  const content = readContent(rootDirectory, reportError);
  // Without one of these tables, thousands of derived errors would hide the cause.
  const hasEmptyTable = [content.keywords, content.components, content.parts].some(
    (table) => table.size === 0,
  );
  if (hasEmptyTable && errors.length > 0) return { content, definitions: new Map(), errors };

  const definitions = defineItems(content, reportError);
  const wordsById = compileWords(content);
  checkReferences(content, definitions, reportError);
  checkParts(definitions, reportError);
  checkSplitLimits(definitions, reportError);
  checkOpening(content.openingIds, definitions, reportError);
  checkNames(definitions, reportError);
  checkWordRows(content.vocabulary, definitions, reportError);
  checkWordEntries(content.vocabulary, reportError);
  checkWordReadings(content, wordsById, reportError);
  checkMainReadings(content.vocabulary, wordsById, reportError);
  checkSoundParts(content, definitions, reportError);
  checkGlyphs(content, definitions, reportError);
  checkMissingStories(content.stories, definitions, reportError);
  checkStories(content.stories, definitions, reportError);
  checkFormulas(content.stories, definitions, reportError);
  return { content, definitions, errors };
}
