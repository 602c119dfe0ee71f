// The columns are json, not jsonb, which refuses NUL and reorders keys. Edits with equal
// timestamps are ordered by their values' JSON text, so the order of keys must be kept.
export const GENERALIZE_SYNCED_DATA_SQL = `
  ALTER TABLE reviews ADD COLUMN extra_fields json;

  CREATE TABLE collection_edits (
    user_id uuid REFERENCES users ON DELETE CASCADE,
    collection text,
    key text,
    sequence bigint NOT NULL,
    edited_at bigint NOT NULL,
    value json,
    PRIMARY KEY (user_id, collection, key),
    UNIQUE (user_id, collection, sequence)
  );

  INSERT INTO collection_edits (user_id, collection, key, sequence, edited_at, value)
  SELECT user_id, 'stories', kanji_id, sequence, edited_at, to_json(value) FROM stories;
  DROP TABLE stories;
`;
