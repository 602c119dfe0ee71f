export interface StoredAccount {
  id: string;
  email: string;
  passwordHash: string;
  createdAt: Date;
}

export interface DeletionRequest {
  id: string;
  requestedAt: Date;
  expiresAt: Date;
  /** The deleted account's tokens, revoked or not, by which its devices learn of the deletion. */
  tokenHashes: string[];
}

export type NewDeletionRequest = Omit<DeletionRequest, "tokenHashes">;

/** Thrown by any store that lacks an authenticated account: it is being deleted, or restored. */
export class AccountNotFoundError extends Error {
  override readonly name = "AccountNotFoundError";
}

export abstract class AccountStore {
  abstract findById(id: string): Promise<StoredAccount | null>;

  abstract findByEmail(email: string): Promise<StoredAccount | null>;

  /**
   * Inserts `account`. If its address has an account already, atomically replaces that account's
   * password hash and revokes its tokens instead. An unchanged hash, as in a repeated confirmation,
   * revokes nothing. Returns the stored account.
   */
  abstract saveCredentials(account: StoredAccount): Promise<StoredAccount>;

  /** Atomically deletes everything that the account owns, and stores `request`. */
  abstract deleteAccount(userId: string, request: NewDeletionRequest): Promise<void>;

  abstract hasDeletionRequest(tokenHash: string): Promise<boolean>;

  abstract deleteExpiredRequests(now: Date): Promise<void>;
}
