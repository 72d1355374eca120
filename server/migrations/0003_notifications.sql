ALTER TABLE hosts ADD COLUMN push_token text;

CREATE TABLE inbox_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- An insert locks the referenced rows in this order. A deletion removes the event before its
  -- photos and its host, so any other order can deadlock with it.
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  host_id uuid NOT NULL REFERENCES hosts ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('album_ready', 'payment', 'photo_reported')),
  read boolean NOT NULL DEFAULT false,
  tier integer CHECK ((tier IS NOT NULL) = (kind = 'payment')),
  photo_id uuid UNIQUE REFERENCES photos ON DELETE CASCADE
    CHECK ((photo_id IS NOT NULL) = (kind = 'photo_reported')),
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON inbox_items (event_id) WHERE kind = 'album_ready';
CREATE INDEX ON inbox_items (host_id, created_at DESC);
CREATE INDEX ON inbox_items (event_id);

-- An outbox: a row is inserted with the reveal, and deleted once its message is sent.
CREATE TABLE album_ready_deliveries (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  channel text NOT NULL CHECK (channel IN ('push', 'mail')),
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL,
  PRIMARY KEY (event_id, channel)
);
