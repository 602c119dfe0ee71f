/** The output of `encodeTemplates`. `npm run content` writes the module. */
declare const encodedTemplates: string;
export default encodedTemplates;
