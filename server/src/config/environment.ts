import { z } from "zod";

import { OperatorError } from "./operator-error.ts";

const listSchema = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .default([]);

const originSchema = z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin);

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(["loopback", "linklocal", "uniquelocal"])],
  "must list IP addresses or subnets such as 10.0.0.0/8",
);

const rateLimitSchema = z.coerce.number("must be a positive integer").int().min(1);

export const portSchema = z.coerce.number("must be a port number").int().min(0).max(65_535);

export const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: "must be a URL such as postgres://user:password@host:5432/sumizora",
  }),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "must be a URL such as smtps://user:password@host:465",
  }),
  SMTP_FROM: z.string().includes("@", "must be a sender such as Sumizora <hello@example.com>"),
  HOST: z.string().default("0.0.0.0"),
  PORT: portSchema.default(3000),
  CORS_ORIGINS: listSchema.pipe(
    z.array(
      z.union([z.literal("*"), originSchema], "must list origins such as https://app.example.com"),
    ),
  ),
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)),
  IP_RATE_LIMIT: rateLimitSchema.default(400),
  ACCOUNT_RATE_LIMIT: rateLimitSchema.default(2_000),
  WEB_DIRECTORY: z.string().optional(),
  EXPO_PUBLIC_SENTRY_DSN: z.url("must be a URL").optional(),
});

/** Parses `variables`, treating empty values as unset. The error names every invalid setting. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  variables: Record<string, string | undefined>,
): z.output<Schema> {
  const setVariables = Object.fromEntries(
    Object.entries(variables).flatMap(([name, value]) =>
      value?.trim() ? [[name, value.trim()]] : [],
    ),
  );
  const result = schema.safeParse(setVariables);
  if (result.success) return result.data;

  const errorMessages = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in setVariables ? `${name} is invalid: ${message}.` : `${name} is not set.`;
  });
  throw new OperatorError(errorMessages.join("\n"));
}
