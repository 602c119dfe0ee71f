export interface StoredCode {
  emailHash: string;
  codeHash: string;
  remainingAttempts: number;
  expiresAt: Date;
}

export abstract class CodeStore {
  /** Replaces any earlier code of the same address. */
  abstract saveCode(code: StoredCode): Promise<void>;

  /** Atomically uses one attempt. Returns `codeHash`, or null if expired or out of attempts. */
  abstract claimAttempt(emailHash: string, now: Date): Promise<string | null>;

  /** Returns whether this call deleted a code. With `codeHash`, only that code is deleted. */
  abstract deleteCode(key: { emailHash: string; codeHash?: string }): Promise<boolean>;

  abstract deleteExpired(now: Date): Promise<void>;
}
