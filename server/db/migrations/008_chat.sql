-- A thread copies nothing from its listing or its people, so a deleted account leaves only nulls here.
CREATE TABLE threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  listing_id uuid REFERENCES listings ON DELETE SET NULL,
  buyer_id uuid REFERENCES users ON DELETE SET NULL,
  seller_id uuid REFERENCES users ON DELETE SET NULL,
  last_seq integer NOT NULL DEFAULT 0,
  -- Until the first message, when the thread was opened.
  last_message_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (listing_id, buyer_id),
  CHECK (buyer_id <> seller_id)
);
CREATE INDEX threads_buyer ON threads (buyer_id);
CREATE INDEX threads_seller ON threads (seller_id);

CREATE TABLE messages (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  seq integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id text,
  body text NOT NULL,
  sent_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The recipient, until they have read it.
  unread_by uuid REFERENCES users ON DELETE SET NULL,
  -- Cleared once the unread-messages mail has covered it or passed it over.
  awaits_mail boolean NOT NULL DEFAULT true,
  PRIMARY KEY (thread_id, seq),
  UNIQUE (sender_id, thread_id, client_id)
);
CREATE INDEX messages_unread ON messages (unread_by, thread_id) WHERE unread_by IS NOT NULL;
CREATE INDEX messages_awaiting_mail ON messages (sent_at) WHERE unread_by IS NOT NULL AND awaits_mail;

ALTER TABLE users
  ADD message_mail boolean NOT NULL DEFAULT true,
  -- All that this key can do is turn message_mail off.
  ADD unsubscribe_key uuid NOT NULL UNIQUE DEFAULT gen_random_uuid();

-- Tells a thread's two people that its listing, its people or whether it is open has changed. Triggers do this,
-- since selling, blocking, moderating and deleting an account can each be the cause.
CREATE FUNCTION announce_thread(thread threads) RETURNS void LANGUAGE sql AS $$
  SELECT pg_notify('chat_frames', json_build_object(
    'to', ARRAY[thread.buyer_id, thread.seller_id],
    'frame', json_build_object('type', 'thread:changed', 'threadId', thread.id))::text)
$$;

CREATE FUNCTION announce_changed_threads() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed record := coalesce(NEW, OLD);
BEGIN
  CASE TG_TABLE_NAME
    WHEN 'threads' THEN PERFORM announce_thread(NEW);
    WHEN 'listings' THEN PERFORM announce_thread(threads) FROM threads WHERE listing_id = changed.id;
    WHEN 'users' THEN PERFORM announce_thread(threads) FROM threads WHERE changed.id IN (buyer_id, seller_id);
    WHEN 'blocks' THEN PERFORM announce_thread(threads) FROM threads
      WHERE changed.blocker_id IN (buyer_id, seller_id) AND changed.blocked_id IN (buyer_id, seller_id);
  END CASE;
  RETURN NULL;
END $$;
CREATE TRIGGER threads_changed AFTER UPDATE OF buyer_id, seller_id ON threads
  FOR EACH ROW EXECUTE FUNCTION announce_changed_threads();
CREATE TRIGGER threads_changed AFTER UPDATE OF updated_at, status, hidden_by_reports, hidden_by_moderator ON listings
  FOR EACH ROW EXECUTE FUNCTION announce_changed_threads();
CREATE TRIGGER threads_changed AFTER UPDATE OF display_name, banned ON users
  FOR EACH ROW EXECUTE FUNCTION announce_changed_threads();
CREATE TRIGGER threads_changed AFTER INSERT OR DELETE ON blocks
  FOR EACH ROW EXECUTE FUNCTION announce_changed_threads();
