export const HAS_KANJI = /\p{Script=Han}/u;

export function getWordKey({ text, reading }: { text: string; reading: string }): string {
  return `${text} ${reading}`;
}
