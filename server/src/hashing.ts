import { createHash } from "node:crypto";

import { hash, verify } from "@node-rs/argon2";

let argon2Queue: Promise<unknown> = Promise.resolve();

/** Each argon2 call holds 19 MiB and a pool thread, so a burst of sign-ins runs them in turn. */
function enqueueArgon2Call<Result>(call: () => Promise<Result>): Promise<Result> {
  const result = argon2Queue.then(call, call);
  argon2Queue = result;
  return result;
}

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
