import { z } from "zod";

export const DELETION_CONFIRMATION = "DELETE";

const CONFIRMATION_MESSAGE = `Type ${DELETION_CONFIRMATION} to confirm.`;

export const deleteAccountRequestSchema = z.object({
  confirmation: z
    .string(CONFIRMATION_MESSAGE)
    .normalize("NFKC")
    .trim()
    .regex(new RegExp(`^${DELETION_CONFIRMATION}$`), CONFIRMATION_MESSAGE),
});

export type DeleteAccountRequest = z.infer<typeof deleteAccountRequestSchema>;
