import { defineItems, type Definitions } from "./definitions.ts";
import { type ContentError, createErrorLog } from "./errors.ts";
import { type Content, readContent } from "./read-content.ts";

export function loadContent(rootDirectory: string): {
  content: Content;
  definitions: Definitions;
  errors: ContentError[];
} {
  const { errors, reportError } = createErrorLog();
  const content = readContent(rootDirectory, reportError);
  const definitions = defineItems(content, reportError);
  return { content, definitions, errors };
}
