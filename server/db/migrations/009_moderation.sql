-- The moderation log. In this table and the next, the author is whoever posted the target, or the reported person.
CREATE TABLE decisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  action text NOT NULL CHECK (action IN ('approve', 'reject', 'dismiss', 'hide', 'ban', 'categorize')),
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  -- Stands in for an author who deleted their account while banned or reported.
  kept_address text REFERENCES kept_addresses ON DELETE SET NULL,
  title text,
  reason text,
  -- For 'categorize': where the event went, and what undoing every correction of it restores.
  category text,
  uncorrected jsonb,
  moderator_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  undone_by uuid REFERENCES users ON DELETE SET NULL,
  undone_at timestamptz(3)
);
CREATE INDEX decisions_by_time ON decisions (created_at, id);
CREATE INDEX decisions_target ON decisions (target_id);
CREATE INDEX decisions_author ON decisions (author_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  target_type text NOT NULL CHECK (target_type IN ('event', 'listing', 'user')),
  -- Not a reference, since deleting the thing must not end the report.
  target_id uuid NOT NULL,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  kept_address text REFERENCES kept_addresses ON DELETE SET NULL,
  reason text NOT NULL,
  note text,
  -- The target as the reporter saw it.
  copy jsonb,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'dismissed', 'actioned')),
  decision_id uuid REFERENCES decisions,
  moderators_told boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX reports_target ON reports (target_id);
CREATE INDEX reports_open ON reports (target_id, created_at) WHERE status = 'open';
CREATE INDEX reports_reporter ON reports (reporter_id);
CREATE INDEX reports_author ON reports (author_id);
CREATE INDEX reports_decision ON reports (decision_id);

-- One row a message, so that each person's words go with their own account.
CREATE TABLE reported_messages (
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  seq integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  body text NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  PRIMARY KEY (report_id, seq)
);
CREATE INDEX reported_messages_sender ON reported_messages (sender_id);

ALTER TABLE events ADD moderators_told boolean NOT NULL DEFAULT false;
CREATE INDEX events_awaiting_review ON events (starts_at, id) WHERE status = 'pending';

-- Content is hidden for as long as three different, existing, unbanned people have an open report on it.
-- Triggers keep that true, since a report, a decision, an undo, a ban and a deleted account can each change it.
CREATE FUNCTION recount_reports(kind text, target uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  content_table text := CASE kind WHEN 'event' THEN 'events' WHEN 'listing' THEN 'listings' END;
  was_hidden boolean;
  is_hidden boolean;
BEGIN
  IF content_table IS NULL THEN RETURN; END IF;
  -- Locking first makes simultaneous recounts take turns, so the last one sees every report.
  EXECUTE format('SELECT hidden_by_reports FROM %I WHERE id = $1 FOR NO KEY UPDATE', content_table)
    INTO was_hidden USING target;
  SELECT count(DISTINCT reporter_id) >= 3 INTO is_hidden FROM reports JOIN users ON users.id = reporter_id
    WHERE target_id = target AND status = 'open' AND NOT banned;
  IF is_hidden <> was_hidden THEN
    EXECUTE format('UPDATE %I SET hidden_by_reports = $2 WHERE id = $1', content_table) USING target, is_hidden;
  END IF;
END $$;

CREATE FUNCTION recount_after_report() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM recount_reports(NEW.target_type, NEW.target_id);
  RETURN NULL;
END $$;
CREATE TRIGGER report_changed AFTER INSERT OR UPDATE OF status, reporter_id ON reports
  FOR EACH ROW EXECUTE FUNCTION recount_after_report();

CREATE FUNCTION recount_after_ban() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM recount_reports(target_type, target_id) FROM reports WHERE reporter_id = NEW.id AND status = 'open';
  RETURN NULL;
END $$;
CREATE TRIGGER reporter_ban_changed AFTER UPDATE OF banned ON users
  FOR EACH ROW WHEN (OLD.banned <> NEW.banned) EXECUTE FUNCTION recount_after_ban();

-- Reports and decisions outlast an account, but without its id or its words.
CREATE FUNCTION forget_in_moderation() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  -- Keeps the reports on one person together.
  stand_in uuid := gen_random_uuid();
BEGIN
  UPDATE reports SET reporter_id = NULL, note = NULL WHERE reporter_id = OLD.id;
  UPDATE reports SET author_id = NULL, copy = NULL, target_id = coalesce(nullif(target_id, OLD.id), stand_in)
    WHERE author_id = OLD.id;
  UPDATE decisions SET author_id = NULL, title = NULL, reason = NULL,
      target_id = coalesce(nullif(target_id, OLD.id), stand_in),
      moderator_id = nullif(moderator_id, OLD.id), undone_by = nullif(undone_by, OLD.id)
    WHERE author_id = OLD.id;
  RETURN OLD;
END $$;
CREATE TRIGGER user_leaves_moderation BEFORE DELETE ON users FOR EACH ROW EXECUTE FUNCTION forget_in_moderation();
