export const CREATE_SCHEMA_SQL = `
  CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    created_at timestamptz NOT NULL,
    settings jsonb NOT NULL DEFAULT '{}'
  );

  CREATE TABLE tokens (
    token_hash text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON tokens (user_id);

  CREATE TABLE codes (
    email_hash text PRIMARY KEY,
    code_hash text NOT NULL,
    remaining_attempts integer NOT NULL,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE rate_limits (
    key text PRIMARY KEY,
    hit_count integer NOT NULL,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE sync_heads (
    user_id uuid REFERENCES users ON DELETE CASCADE,
    collection text,
    cursor bigint NOT NULL,
    count integer NOT NULL,
    checksum bigint NOT NULL,
    PRIMARY KEY (user_id, collection)
  );

  CREATE TABLE reviews (
    user_id uuid REFERENCES users ON DELETE CASCADE,
    id uuid,
    sequence bigint NOT NULL,
    at timestamptz NOT NULL,
    "order" bigint NOT NULL,
    day date NOT NULL,
    duration_ms integer NOT NULL,
    xp integer NOT NULL,
    session_id uuid,
    kanji_id text NOT NULL,
    kind text NOT NULL,
    result text NOT NULL,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, sequence)
  );

  CREATE TABLE stories (
    user_id uuid REFERENCES users ON DELETE CASCADE,
    kanji_id text,
    sequence bigint NOT NULL,
    edited_at bigint NOT NULL,
    value text,
    PRIMARY KEY (user_id, kanji_id),
    UNIQUE (user_id, sequence)
  );

  CREATE TABLE entitlements (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    status text NOT NULL CHECK (status IN ('active', 'past_due', 'canceled')),
    plan text NOT NULL CHECK (plan IN ('monthly', 'yearly')),
    current_period_end timestamptz NOT NULL
  );

  CREATE TABLE deletion_requests (
    id uuid PRIMARY KEY,
    requested_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    token_hashes text[] NOT NULL
  );
  CREATE INDEX ON deletion_requests USING gin (token_hashes);
`;
