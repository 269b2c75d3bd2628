CREATE TABLE campus_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  label text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('emergency', 'link')),
  value text NOT NULL,
  sort_order integer NOT NULL
);
CREATE TRIGGER campus_links_changed AFTER INSERT OR UPDATE OR DELETE ON campus_links
  EXECUTE FUNCTION announce_change();

-- The entries of the settings file that have been copied, so that a moderator's edit or removal outlasts a restart.
CREATE TABLE seeded_links (
  entry text PRIMARY KEY,
  link_id uuid NOT NULL DEFAULT gen_random_uuid()
);

CREATE TABLE announcements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  body text NOT NULL,
  posted_at timestamptz(3) NOT NULL DEFAULT now(),
  expires_at timestamptz(3)
);
CREATE TRIGGER announcements_changed AFTER INSERT OR UPDATE OR DELETE ON announcements
  EXECUTE FUNCTION announce_change();
