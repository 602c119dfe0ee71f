export function getWordKey({ text, reading }: { text: string; reading: string }): string {
  return `${text} ${reading}`;
}
