-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  -- Incremented under this row's lock, so an account's revisions commit in order.
  last_revision bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE projects (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  revision bigint NOT NULL,
  version_id text NOT NULL,
  ancestor_ids text[] NOT NULL,
  -- The device's own timestamp, returned as it was sent.
  updated_at text NOT NULL,
  is_conflict_copy boolean NOT NULL,
  media_ids text[] NOT NULL,
  -- Null for a tombstone.
  document_json text,
  content_hash text NOT NULL,
  history jsonb NOT NULL,
  byte_count integer NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, revision)
);

-- One row for each sync that wrote. A cursor names one, which a restored backup may lack.
CREATE TABLE checkpoints (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, revision)
);

CREATE TABLE media (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  bytes bytea NOT NULL,
  unused_since timestamptz,
  PRIMARY KEY (user_id, id)
);
-- JPEG data does not compress.
ALTER TABLE media ALTER COLUMN bytes SET STORAGE EXTERNAL;

CREATE TABLE sign_in_attempts (
  email_hash text PRIMARY KEY,
  attempt jsonb,
  updated_at timestamptz NOT NULL
);

CREATE TABLE rate_counters (
  key text PRIMARY KEY,
  count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE rate_counters, sign_in_attempts, media, checkpoints, projects, sessions, users;
