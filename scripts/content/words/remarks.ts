/** Removes parenthesised remarks, nested ones included: "counter (animals)" becomes "counter". */
export function removeRemarks(gloss: string): string {
  const shorter = gloss.replace(/\s*\([^()]*\)/g, "");
  return shorter === gloss ? gloss.trim() : removeRemarks(shorter);
}
