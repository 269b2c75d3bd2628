-- Tells the writing process which table changed, so that it can empty its read caches. INFO always reaches the client.
CREATE FUNCTION announce_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE INFO 'table changed' USING TABLE = TG_TABLE_NAME;
  RETURN NULL;
END $$;

CREATE TABLE jobs (
  name text PRIMARY KEY,
  lease uuid,
  leased_until timestamptz,
  started_at timestamptz,
  -- When the last good run began.
  succeeded_at timestamptz,
  result jsonb,
  error text,
  failures integer NOT NULL DEFAULT 0,
  retry_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE rate_limits (
  subject text NOT NULL,
  action text NOT NULL,
  used integer NOT NULL,
  resets_at timestamptz NOT NULL,
  PRIMARY KEY (subject, action)
);
