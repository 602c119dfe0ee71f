/** Allows each subject `maxHits` requests in a fixed window that starts at its first request. */
export interface RateLimitRule {
  name: string;
  maxHits: number;
  windowMinutes: number;
}

export const SIGN_IN_RULE: RateLimitRule = { name: "sign-in", maxHits: 5, windowMinutes: 10 };

export const CODE_REQUEST_RULES: RateLimitRule[] = [
  { name: "codes-hourly", maxHits: 5, windowMinutes: 60 },
  { name: "codes-daily", maxHits: 10, windowMinutes: 24 * 60 },
];

/** Every rule whose subject is an email address. */
export const ADDRESS_RULES = [SIGN_IN_RULE, ...CODE_REQUEST_RULES];

export function createIpRule(maxHits: number): RateLimitRule {
  return { name: "ip", maxHits, windowMinutes: 15 };
}
