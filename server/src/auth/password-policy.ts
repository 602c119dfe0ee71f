import { MIN_PASSWORD_LENGTH } from "@sumizora/core";
import { dictionary } from "@zxcvbn-ts/language-common";

import { ApiError } from "../http/api-error.ts";

const COMMON_PASSWORDS = new Set(
  dictionary["passwords-common"].filter((password) => password.length >= MIN_PASSWORD_LENGTH),
);

// The list above omits repeats and sequences, which zxcvbn detects by pattern.
const SHORT_REPEAT_PATTERN = /^(.{1,4})\1+$/su;
const APP_NAME_PATTERN = /^sumizora[\d\W]{0,4}$/;
const SEQUENCES = ["01234567890", "abcdefghijklmnopqrstuvwxyz", "qwertyuiop", "asdfghjkl"].flatMap(
  (sequence) => [sequence, [...sequence].reverse().join("")],
);

export function assertUncommonPassword(password: string, email: string): void {
  const candidate = password.normalize("NFKC").toLowerCase();
  const isCommon =
    candidate === email ||
    COMMON_PASSWORDS.has(candidate) ||
    SHORT_REPEAT_PATTERN.test(candidate) ||
    APP_NAME_PATTERN.test(candidate) ||
    SEQUENCES.some((sequence) => sequence.includes(candidate));
  if (isCommon) {
    const message = "That password is too common. Try a few unrelated words.";
    throw ApiError.forField("invalid_request", "password", message);
  }
}
