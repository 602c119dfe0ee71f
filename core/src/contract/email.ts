// The file's path selects the package, rather than Node's deprecated module of the same name.
import punycode from "punycode/punycode.js";
import { z } from "zod";

import { normalizeTypedText } from "./text.ts";

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = "Enter an email address, like name@example.com.";
/** One @, then none of the punctuation and symbols that Punycode would disguise as a name. */
const ENCODABLE_EMAIL = /^[^@]+@[^@\u0080-\u00BF\u2000-\u2BFF\u3001\u3008-\u3020]+$/;

/** A Japanese keyboard types 。 for a full stop, and ー or − for a hyphen. */
function normalizeEmail(email: string): string {
  return normalizeTypedText(email)
    .toLowerCase()
    .replace(/。/g, ".")
    .replace(/(\w)[ー−‐]/g, "$1-");
}

/** Yields the canonical form, which is lower-case ASCII: an international domain is Punycode. */
export const emailSchema = z
  .string(INVALID_EMAIL_MESSAGE)
  .overwrite(normalizeEmail)
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .regex(ENCODABLE_EMAIL, INVALID_EMAIL_MESSAGE)
  .transform((email) => punycode.toASCII(email))
  .pipe(
    z
      .email({ pattern: z.regexes.html5Email, error: INVALID_EMAIL_MESSAGE })
      .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
      .regex(/@.+\./, INVALID_EMAIL_MESSAGE),
  );

/** Returns a canonical address as its owner writes it. */
export function formatEmail(email: string): string {
  try {
    return punycode.toUnicode(email);
  } catch {
    // A label may start with "xn--" without being valid Punycode.
    return email;
  }
}
