import { randomInt, randomUUID } from "node:crypto";

import type { Review } from "@sumizora/core";

export function createTestReview(overrides: Partial<Review> = {}): Review {
  const at = new Date(Date.UTC(2026, 0, 1) + randomInt(2 ** 34));
  return {
    id: randomUUID(),
    kanjiId: String.fromCodePoint(randomInt(0x4e00, 0x9fa0)),
    kind: "recall",
    result: "pass",
    durationMs: randomInt(1_000, 30_000),
    xp: 5,
    at: at.toISOString(),
    day: at.toISOString().slice(0, 10),
    order: at.getTime(),
    sessionId: randomUUID(),
    ...overrides,
  };
}

export function createTestReviews(count: number): Review[] {
  return Array.from({ length: count }, () => createTestReview());
}
