import type { TemplateSets } from "../src/search/drawn/templates.ts";

/** `npm run content` writes the module. */
declare const encodedTemplates: TemplateSets<string>;
export default encodedTemplates;
