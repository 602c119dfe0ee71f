import { createHash } from "node:crypto";

import { hash, verify } from "@node-rs/argon2";

import { createSerialQueue } from "./serial-queue.ts";

/** A few seconds of work, so that a queued request completes before its client times out. */
const MAX_PENDING_ARGON2_CALLS = 200;

/** Each argon2 call holds 19 MiB and a pool thread, so the calls run serially. */
const enqueueArgon2Call = createSerialQueue(MAX_PENDING_ARGON2_CALLS);

/** A fast, deterministic hash for values that are used as lookup keys. */
export function hashKey(key: string): string {
  return createHash("sha256").update(key).digest("hex");
}

/** A salted argon2id hash for guessable secrets. NFKC makes it independent of the keyboard. */
export function hashSecret(secret: string): Promise<string> {
  return enqueueArgon2Call(() => hash(secret.normalize("NFKC")));
}

export function verifySecret(secretHash: string, secret: string): Promise<boolean> {
  return enqueueArgon2Call(() => verify(secretHash, secret.normalize("NFKC")));
}
