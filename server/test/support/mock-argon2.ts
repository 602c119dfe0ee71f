import { vi } from "vitest";

// The tests hash thousands of secrets. Only deployment.test.ts, whose servers are child processes,
// uses the production cost.
vi.mock("@node-rs/argon2", async (importOriginal) => {
  const { hash, verify } = await importOriginal();
  return { verify, hash: (secret) => hash(secret, { memoryCost: 8, timeCost: 1 }) };
});
