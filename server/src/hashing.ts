import { createHash } from "node:crypto";

import { hash, verify } from "@node-rs/argon2";

/** A fast, deterministic hash for values that are used as lookup keys. */
export function hashKey(key: string): string {
  return createHash("sha256").update(key).digest("hex");
}

/** A salted argon2id hash for guessable secrets. NFKC makes it independent of the keyboard. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize("NFKC"));
}

export function verifySecret(secretHash: string, secret: string): Promise<boolean> {
  return verify(secretHash, secret.normalize("NFKC"));
}
