import { z } from "zod";

const accountSchema = z.object({
  id: z.guid(),
  email: z.string(),
  createdAt: z.iso.datetime(),
});

export const signInResponseSchema = z.object({ token: z.string(), user: accountSchema });

export type Account = z.infer<typeof accountSchema>;
export type SignInResponse = z.infer<typeof signInResponseSchema>;
