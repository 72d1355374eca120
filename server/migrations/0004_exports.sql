-- One row is one link. Its file is rebuilt whenever the album changes.
CREATE TABLE export_jobs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL UNIQUE REFERENCES events ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'building', 'ready', 'failed')),
  expires_at timestamptz NOT NULL,
  queued_at timestamptz NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  -- Identifies one attempt. Only the worker that holds it may update the row.
  build_id uuid,
  heartbeat_at timestamptz,
  built_photo_count integer NOT NULL DEFAULT 0,
  completed_build_count integer NOT NULL DEFAULT 0,
  album_version text,
  file_key text,
  bytes bigint
);
CREATE INDEX ON export_jobs (queued_at) WHERE status IN ('queued', 'building');
CREATE INDEX ON export_jobs (expires_at) WHERE file_key IS NOT NULL;

-- A new shot raises the first sum, and without one, a deletion or a removal lowers the second.
-- So a version never recurs with a different set of photos.
CREATE VIEW album_versions AS
SELECT event_id,
       concat(sum(shots_used), ':', sum(photo_count) FILTER (WHERE NOT removed)) AS album_version
FROM guests
GROUP BY event_id;
