CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  phone text UNIQUE,
  role text NOT NULL DEFAULT 'student' CHECK (role IN ('student', 'moderator')),
  banned boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX users_banned ON users (id) WHERE banned;
CREATE TRIGGER users_changed AFTER UPDATE OF display_name, banned OR DELETE ON users
  EXECUTE FUNCTION announce_change();

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash text NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_user ON sessions (user_id);

-- Lets every process close the sockets of a session that has ended.
CREATE FUNCTION announce_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('session_ended', OLD.id::text);
  RETURN NULL;
END $$;
CREATE TRIGGER session_ended AFTER DELETE ON sessions FOR EACH ROW EXECUTE FUNCTION announce_session_end();

-- A row outlives its code by a day, since the rows are also what an address's allowance is counted from.
CREATE TABLE codes (
  request_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  -- A mail address or a phone number.
  address text NOT NULL,
  -- The account that is confirming this phone number. Null for a sign-in code.
  confirmer_id uuid REFERENCES users ON DELETE CASCADE,
  tries_left integer NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX codes_address ON codes (address);
CREATE INDEX codes_confirmer ON codes (confirmer_id) WHERE confirmer_id IS NOT NULL;

-- Moderators who were named before their first sign-in.
CREATE TABLE invited_moderators (email text PRIMARY KEY);

-- All that stays of a deleted account that was banned or had open reports against it.
CREATE TABLE kept_addresses (
  address_hash text PRIMARY KEY,
  banned boolean NOT NULL
);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked ON blocks (blocked_id);

CREATE TABLE outbox (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  subject text NOT NULL,
  text text NOT NULL,
  headers jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  send_after timestamptz NOT NULL DEFAULT now()
);
