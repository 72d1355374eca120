CREATE TABLE hosts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  host_id uuid NOT NULL REFERENCES hosts ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_by_host ON sessions (host_id);

CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL,
  code_hash text NOT NULL,
  failed_attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_by_email ON sign_in_codes (email);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- No constraint orders the three times, so that an operator can change any one of them.
CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  host_id uuid NOT NULL REFERENCES hosts,
  -- Chosen by the host's device, so that a retried request creates no second event.
  client_id uuid,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  time_zone text NOT NULL DEFAULT 'UTC',
  shots_per_guest integer NOT NULL CHECK (shots_per_guest IN (16, 24, 32)),
  reveal_mode text NOT NULL CHECK (reveal_mode IN ('instant', 'at_end', 'delayed')),
  reveal_delay_hours integer NOT NULL CHECK (reveal_delay_hours BETWEEN 0 AND 48),
  reveal_at timestamptz NOT NULL,
  visibility text NOT NULL CHECK (visibility IN ('guests', 'host_only')),
  allowed_looks text[] NOT NULL CHECK (allowed_looks <@ '{normal,retro,bw}'),
  default_look text NOT NULL,
  -- Look -> the time at which the host last removed it.
  look_removal_times jsonb NOT NULL DEFAULT '{}',
  tier integer NOT NULL DEFAULT 5 CHECK (tier IN (5, 25, 75, 150, 300)),
  -- The last state that the worker announced. Requests derive the state from the times instead.
  state text NOT NULL DEFAULT 'draft' CHECK (state IN ('draft', 'live', 'ended', 'revealed')),
  join_code text NOT NULL UNIQUE CHECK (char_length(join_code) = 10),
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (host_id, client_id),
  CONSTRAINT events_delay_mode CHECK ((reveal_mode = 'delayed') = (reveal_delay_hours > 0)),
  CONSTRAINT events_default_look CHECK (default_look = ANY (allowed_looks))
);
CREATE INDEX events_by_host ON events (host_id, created_at);
CREATE INDEX events_by_start ON events (starts_at) WHERE state = 'draft';
CREATE INDEX events_by_end ON events (ends_at) WHERE state IN ('draft', 'live');
CREATE INDEX events_by_reveal ON events (reveal_at) WHERE state = 'ended';

CREATE TABLE guests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 30),
  device_token_hash text NOT NULL,
  shots_used integer NOT NULL DEFAULT 0 CHECK (shots_used BETWEEN 0 AND 32),
  -- Photos that are not deleted. Kept by the triggers on photos.
  photo_count integer NOT NULL DEFAULT 0 CHECK (photo_count >= 0),
  removed boolean NOT NULL DEFAULT false,
  joined_at timestamptz NOT NULL DEFAULT now(),
  push_token text,
  UNIQUE (event_id, device_token_hash),
  UNIQUE (id, event_id)
);

-- Devices that a recovery link attached to a guest.
CREATE TABLE recovered_devices (
  event_id uuid NOT NULL,
  device_token_hash text NOT NULL,
  guest_id uuid NOT NULL,
  PRIMARY KEY (event_id, device_token_hash),
  FOREIGN KEY (guest_id, event_id) REFERENCES guests (id, event_id) ON DELETE CASCADE
);
CREATE INDEX recovered_devices_by_guest ON recovered_devices (guest_id);

CREATE VIEW guest_devices AS
  SELECT event_id, device_token_hash, id AS guest_id FROM guests
  UNION ALL
  SELECT event_id, device_token_hash, guest_id FROM recovered_devices;

CREATE TABLE recovery_links (
  token_hash text PRIMARY KEY,
  guest_id uuid NOT NULL REFERENCES guests ON DELETE CASCADE,
  used boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL
);
CREATE INDEX recovery_links_by_guest ON recovery_links (guest_id);

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL,
  guest_id uuid NOT NULL,
  client_id uuid NOT NULL,
  look text NOT NULL CHECK (look IN ('normal', 'retro', 'bw')),
  is_selfie boolean NOT NULL,
  -- Milliseconds, so that a JavaScript Date in a page cursor equals the stored value.
  taken_at timestamptz(3) NOT NULL,
  uploaded_at timestamptz NOT NULL DEFAULT now(),
  storage_key text NOT NULL,
  width integer NOT NULL CHECK (width > 0),
  height integer NOT NULL CHECK (height > 0),
  bytes integer NOT NULL CHECK (bytes > 0),
  deleted boolean NOT NULL DEFAULT false,
  UNIQUE (guest_id, client_id),
  FOREIGN KEY (guest_id, event_id) REFERENCES guests (id, event_id) ON DELETE CASCADE
);
CREATE INDEX photos_in_album_order ON photos (event_id, taken_at, id) WHERE NOT deleted;

CREATE FUNCTION count_inserted_photos() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE guests SET photo_count = guests.photo_count + inserted.photo_count
  FROM (
    SELECT guest_id, count(*) AS photo_count FROM inserted_photos WHERE NOT deleted GROUP BY guest_id
  ) inserted
  WHERE guests.id = inserted.guest_id;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted_photos AFTER INSERT ON photos
  REFERENCING NEW TABLE AS inserted_photos
  FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_photos();

CREATE FUNCTION count_deleted_photo() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE guests SET photo_count = photo_count - 1 WHERE id = NEW.guest_id;
  RETURN NULL;
END $$;

CREATE TRIGGER count_deleted_photo AFTER UPDATE OF deleted ON photos
  FOR EACH ROW WHEN (NEW.deleted AND NOT OLD.deleted) EXECUTE FUNCTION count_deleted_photo();

-- The one definition of "in the album".
CREATE VIEW album_photos AS
  SELECT photos.*, guests.display_name AS guest_name
  FROM photos JOIN guests ON guests.id = photos.guest_id
  WHERE NOT photos.deleted AND NOT guests.removed;

-- Reads one row per guest, so its cost does not depend on the number of photos.
CREATE VIEW event_counts AS
  SELECT events.id AS event_id, counts.guest_count, counts.photo_count
  FROM events, LATERAL (
    SELECT count(*)::integer AS guest_count, coalesce(sum(photo_count), 0)::integer AS photo_count
    FROM guests
    WHERE guests.event_id = events.id AND NOT guests.removed
  ) counts;

-- Storage keys whose rows are gone, recorded in the deleting transaction.
CREATE TABLE pending_erasures (
  storage_key text PRIMARY KEY
);
