-- A digest of what the source last said, so that an unchanged event is not written again.
ALTER TABLE events ADD COLUMN fingerprint text;

CREATE TABLE import_sources (
  -- The name of the source's job.
  name text PRIMARY KEY,
  -- A digest of its settings.
  fingerprint text NOT NULL,
  alerted_at timestamptz
);

-- The last good answer for each page of a feed, gzipped. It is read again when the source says "not modified".
CREATE TABLE feed_copies (
  source_id text NOT NULL,
  page text NOT NULL,
  validators jsonb NOT NULL,
  body bytea NOT NULL,
  PRIMARY KEY (source_id, page)
);
