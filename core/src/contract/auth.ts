import { z } from "zod";

import { emailSchema } from "./email.ts";
import { normalizeTypedText } from "./text.ts";

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const INVALID_CODE_MESSAGE = `Enter the ${CODE_LENGTH}-digit code from the email.`;
const MISSING_PASSWORD_MESSAGE = "Enter your password.";

const passwordSchema = z
  .string(MISSING_PASSWORD_MESSAGE)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

const codeSchema = z
  .string(INVALID_CODE_MESSAGE)
  .overwrite((code) => normalizeTypedText(code).replace(/[-ー−‐]/g, ""))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), INVALID_CODE_MESSAGE);

export const signUpRequestSchema = z.object({ email: emailSchema, password: newPasswordSchema });

/** The password is only validated at this step, so a request for another code may omit it. */
export const signUpCodeRequestSchema = signUpRequestSchema.partial({ password: true });

export const signInRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, MISSING_PASSWORD_MESSAGE),
});

export const resetRequestSchema = z.object({ email: emailSchema });

/** The password is sent with the code, so only the mailbox's owner can ever set it. */
export const confirmRequestSchema = signUpRequestSchema.extend({ code: codeSchema });

export const codeSentResponseSchema = z.object({ expiresInSeconds: z.int() });

export type SignUpRequest = z.infer<typeof signUpRequestSchema>;
export type SignUpCodeRequest = z.infer<typeof signUpCodeRequestSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type ResetRequest = z.infer<typeof resetRequestSchema>;
export type ConfirmRequest = z.infer<typeof confirmRequestSchema>;
export type CodeSentResponse = z.infer<typeof codeSentResponseSchema>;
