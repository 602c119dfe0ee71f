export interface StoredCode {
  emailHash: string;
  /** Identifies the source that requested the code. */
  sourceHash: string;
  codeHash: string;
  /** The tries that are left for that source. */
  sourceAttempts: number;
  /** The tries that are left for all other sources together. */
  sharedAttempts: number;
  /** The password that the code was redeemed for. Null until then. */
  passwordHash: string | null;
  expiresAt: Date;
}

export type AttemptCounter = "sourceAttempts" | "sharedAttempts";

export abstract class CodeStore {
  /** Replaces any earlier code of the same address and source. */
  abstract saveCode(code: StoredCode): Promise<void>;

  abstract listUnexpiredCodes(emailHash: string, now: Date): Promise<StoredCode[]>;

  /** Atomically uses one try. Returns false if `counter` has none left, or the code was replaced. */
  abstract claimAttempt(code: StoredCode, counter: AttemptCounter): Promise<boolean>;

  /**
   * Stores `code` over its unredeemed self, and deletes the address's other codes. Returns false if
   * it was redeemed or replaced first.
   */
  abstract saveRedeemedCode(code: StoredCode): Promise<boolean>;

  abstract deleteCodes(emailHash: string): Promise<void>;

  abstract deleteExpired(now: Date): Promise<void>;
}
