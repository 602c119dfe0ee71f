export const TRACK_AUTH_SOURCES_SQL = `
  ALTER TABLE codes RENAME remaining_attempts TO shared_attempts;
  ALTER TABLE codes
    ADD source_hash text NOT NULL DEFAULT '',
    ADD source_attempts integer NOT NULL DEFAULT 0,
    ADD password_hash text,
    DROP CONSTRAINT codes_pkey,
    ADD PRIMARY KEY (email_hash, source_hash);

  DROP TABLE rate_limits;
  CREATE TABLE rate_limits (
    subject_hash text,
    rule_hash text,
    hit_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (subject_hash, rule_hash)
  );

  CREATE TABLE revoked_tokens (
    token_hash text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON revoked_tokens (user_id);
`;
