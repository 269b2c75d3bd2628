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
