export interface StoredToken {
  tokenHash: string;
  userId: string;
  expiresAt: Date;
}

export abstract class TokenStore {
  /**
   * Inserts `token` only while its account still has `passwordHash`, so that a sign-in racing
   * with a reset leaves no valid token. Returns whether it was inserted.
   */
  abstract insertToken(token: StoredToken, passwordHash: string): Promise<boolean>;

  abstract findToken(tokenHash: string): Promise<StoredToken | null>;

  abstract extendToken(tokenHash: string, expiresAt: Date): Promise<void>;

  abstract deleteToken(tokenHash: string): Promise<void>;

  abstract deleteExpired(now: Date): Promise<void>;
}
