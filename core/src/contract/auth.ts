import { z } from "zod";

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = "Enter an email address, like name@example.com.";
const INVALID_CODE_MESSAGE = `Enter the ${CODE_LENGTH}-digit code from the email.`;
const MISSING_PASSWORD_MESSAGE = "Enter your password.";

/** Converts a Japanese keyboard's full-width forms, and removes whitespace and zero-width marks. */
function normalizeTypedText(text: string): string {
  return text.normalize("NFKC").replace(/[\s\u200B-\u200F\u2060]/g, "");
}

export const emailSchema = z
  .string(INVALID_EMAIL_MESSAGE)
  .overwrite((email) => normalizeTypedText(email).toLowerCase())
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .pipe(
    z
      .email({ pattern: z.regexes.html5Email, error: INVALID_EMAIL_MESSAGE })
      .regex(/@.+\./, INVALID_EMAIL_MESSAGE),
  );

const passwordSchema = z
  .string(MISSING_PASSWORD_MESSAGE)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

const codeSchema = z
  .string(INVALID_CODE_MESSAGE)
  .overwrite((code) => normalizeTypedText(code).replace(/-/g, ""))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), INVALID_CODE_MESSAGE);

export const signUpRequestSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const signInRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, MISSING_PASSWORD_MESSAGE),
});

export const resetRequestSchema = z.object({ email: emailSchema });

/** The password is sent with the code, so only the mailbox's owner can ever set it. */
export const confirmRequestSchema = signUpRequestSchema.extend({ code: codeSchema });

export const codeSentResponseSchema = z.object({ expiresInSeconds: z.int() });

export type SignUpRequest = z.infer<typeof signUpRequestSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type ResetRequest = z.infer<typeof resetRequestSchema>;
export type ConfirmRequest = z.infer<typeof confirmRequestSchema>;
export type CodeSentResponse = z.infer<typeof codeSentResponseSchema>;
