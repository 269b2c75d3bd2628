CREATE TABLE media (
  key uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  event_id uuid REFERENCES events ON DELETE CASCADE,
  listing_id uuid REFERENCES listings ON DELETE CASCADE,
  photo bytea NOT NULL,
  thumbnail bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (event_id IS NULL OR listing_id IS NULL)
);
CREATE INDEX media_owner ON media (owner_id);
CREATE INDEX media_event ON media (event_id) WHERE event_id IS NOT NULL;
CREATE INDEX media_listing ON media (listing_id) WHERE listing_id IS NOT NULL;
CREATE INDEX media_unused ON media (created_at) WHERE event_id IS NULL AND listing_id IS NULL;
-- JPEG does not compress further, so PostgreSQL is told not to try.
ALTER TABLE media ALTER photo SET STORAGE EXTERNAL, ALTER thumbnail SET STORAGE EXTERNAL;
