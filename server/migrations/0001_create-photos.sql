-- Up Migration

-- An idempotency key can be used once, by an upload or by a deletion. Its row
-- outlives the photo, so that a late or replayed upload stores nothing.
CREATE TABLE used_keys (
  key_hash bytea PRIMARY KEY
);

CREATE TABLE photos (
  id text COLLATE "C" PRIMARY KEY,
  code text COLLATE "C" NOT NULL UNIQUE,
  key_hash bytea NOT NULL UNIQUE REFERENCES used_keys,
  delete_token_hash bytea NOT NULL,
  width smallint NOT NULL,
  height smallint NOT NULL,
  photo bytea NOT NULL,
  preview bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- JPEG data does not compress further.
ALTER TABLE photos
  ALTER photo SET STORAGE EXTERNAL,
  ALTER preview SET STORAGE EXTERNAL;
