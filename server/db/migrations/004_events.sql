CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  category text NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  all_day boolean NOT NULL DEFAULT false,
  time_tba boolean NOT NULL DEFAULT false,
  end_known boolean NOT NULL DEFAULT true,
  location text NOT NULL DEFAULT '',
  organizer text,
  picture text NOT NULL DEFAULT 'default',
  free_food boolean NOT NULL DEFAULT false,
  away boolean NOT NULL DEFAULT false,
  cancelled boolean NOT NULL DEFAULT false,
  search tsvector NOT NULL DEFAULT '',

  source_type text NOT NULL CHECK (source_type IN ('campus', 'athletics', 'user')),
  source_id text,
  external_id text,
  -- Tells the occurrences of one repeating event apart. Empty for a single event.
  occurrence text,
  source_url text,
  series_key text,
  duplicate_of uuid,
  category_corrected boolean NOT NULL DEFAULT false,

  submitter_id uuid REFERENCES users ON DELETE CASCADE,
  client_id text,
  link_url text,
  photo_key uuid,
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
  reject_reason text,

  removed_at_source boolean NOT NULL DEFAULT false,
  hidden_by_reports boolean NOT NULL DEFAULT false,
  hidden_by_moderator boolean NOT NULL DEFAULT false,
  hidden boolean NOT NULL GENERATED ALWAYS AS (removed_at_source OR hidden_by_reports OR hidden_by_moderator) STORED,

  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (source_id, external_id, occurrence)
);
CREATE UNIQUE INDEX events_submitted ON events (submitter_id, client_id) WHERE submitter_id IS NOT NULL;
CREATE INDEX events_by_start ON events (starts_at, id, ends_at);
CREATE INDEX events_search ON events USING gin (search);
CREATE TRIGGER events_changed AFTER INSERT OR UPDATE OR DELETE ON events EXECUTE FUNCTION announce_change();

CREATE TABLE saves (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, event_id)
);
CREATE INDEX saves_event ON saves (event_id);

CREATE TABLE calendar_feeds (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
