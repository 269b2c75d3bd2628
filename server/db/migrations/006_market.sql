CREATE TABLE listings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seller_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id text,
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  category text NOT NULL,
  price_cents integer NOT NULL,
  condition text NOT NULL,
  photo_keys uuid[] NOT NULL DEFAULT '{}',
  search tsvector NOT NULL DEFAULT '',
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'sold', 'deleted')),
  sold_at timestamptz(3),
  hidden_by_reports boolean NOT NULL DEFAULT false,
  hidden_by_moderator boolean NOT NULL DEFAULT false,
  hidden boolean NOT NULL GENERATED ALWAYS AS (hidden_by_reports OR hidden_by_moderator) STORED,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (seller_id, client_id)
);
CREATE INDEX listings_search ON listings USING gin (search);
CREATE TRIGGER listings_changed AFTER INSERT OR UPDATE OR DELETE ON listings EXECUTE FUNCTION announce_change();
