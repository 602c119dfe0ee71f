/** The vowels that are whispered in speech, and so left out by ear: mashta, des, ski. */
function restoreWhisperedVowels(text: string): string {
  return text
    .replace(/(sh|ch)(?=[kt])/g, "$1i")
    .replace(/(sh|ch)y?$/, "$1i")
    .replace(/s(?=[kt ]|$)/g, "su");
}

/** An h, w or y is part of an English vowel only when it starts no syllable. */
function replaceEnglishVowels(text: string): string {
  return text
    .replace(/ee/g, "i") // watashee
    .replace(/oo/g, "u") // tofoo
    .replace(/igh|eye|ye\b|ie\b/g, "ai") // senpie
    .replace(/([ae])h(?![aiueoy])/g, "$1") // yamah
    .replace(/ow(?![aiueoy])/g, "o") // kimonow
    .replace(/[ae]y(?![aiueo])/g, "ei"); // sensay
}

/** Returns the other romaji that `text` may mean, if an English speaker spelled it by ear. */
export function listPhoneticRespellings(text: string): string[] {
  const restored = restoreWhisperedVowels(text);
  const respelled = replaceEnglishVowels(restored);
  // "ay" is heard for both えい and え: sensay, karatay.
  const spellings = new Set([restored, respelled, respelled.replaceAll("ei", "e")]);
  spellings.delete(text);
  return [...spellings];
}
