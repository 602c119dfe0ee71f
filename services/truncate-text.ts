/** Returns one line of at most `maxLength` characters, plus an ellipsis if `text` is longer. */
export function truncateText(text: string, maxLength: number): string {
  const characters = [...text.replace(/\s+/g, " ")];
  const start = characters.slice(0, maxLength).join("");
  return characters.length > maxLength ? `${start}…` : start;
}
