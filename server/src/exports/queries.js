import { queryRow, queryRows } from '#src/database.js'

export function findEventExport (database, eventId) {
  return queryRow(database, 'SELECT * FROM export_jobs WHERE event_id = $1', [eventId])
}

export function findExport (database, jobId) {
  return queryRow(database, 'SELECT * FROM export_jobs WHERE id = $1', [jobId])
}

export function getAlbumSummary (database, eventId) {
  return queryRow(database, `
    SELECT (SELECT album_version FROM album_versions WHERE event_id = $1) AS version,
           (SELECT photo_count FROM event_counts WHERE event_id = $1) AS photo_count`,
  [eventId])
}

export function listArchivePhotos (database, eventId) {
  return queryRows(database, `
    SELECT storage_key, taken_at, guest_name FROM album_photos
    WHERE event_id = $1 ORDER BY taken_at, id`,
  [eventId])
}

/** Keeps a current export. An expired or failed one gets a new id, which ends its old link. */
export async function upsertExport (database, { eventId, now, expiresAt }) {
  await database.query(`
    INSERT INTO export_jobs (event_id, queued_at, expires_at) VALUES ($1, $2, $3)
    ON CONFLICT (event_id) DO UPDATE
    SET id = excluded.id, status = 'queued', queued_at = $2, expires_at = $3, build_id = NULL,
        attempt_count = 0, built_photo_count = 0, completed_build_count = 0
    WHERE export_jobs.status = 'failed' OR export_jobs.expires_at <= $2`,
  [eventId, now, expiresAt])
}

/** Has no effect when another request or worker has moved the job past `job.build_id`. */
export async function requeueExport (database, { job, now }) {
  await database.query(`
    UPDATE export_jobs
    SET status = 'queued', queued_at = $2, build_id = NULL, attempt_count = 0, built_photo_count = 0
    WHERE build_id = $1 AND id = $3`,
  [job.build_id, now, job.id])
}

/** Takes the oldest job that is queued, or whose worker has stopped sending heartbeats. */
export function claimExport (database, { now, heartbeatDeadline }) {
  return queryRow(database, `
    UPDATE export_jobs
    SET status = 'building', build_id = gen_random_uuid(), heartbeat_at = $1, file_key = NULL,
        attempt_count = attempt_count + 1, built_photo_count = 0
    WHERE id = (
      SELECT id FROM export_jobs
      WHERE status = 'queued' OR (status = 'building' AND heartbeat_at < $2)
      ORDER BY queued_at
      LIMIT 1
      FOR UPDATE SKIP LOCKED
    )
    RETURNING *`,
  [now, heartbeatDeadline])
}

/** Returns whether this worker still holds the job. */
export async function recordHeartbeat (database, { job, builtPhotoCount, now }) {
  const { rowCount } = await database.query(`
    UPDATE export_jobs SET heartbeat_at = $3, built_photo_count = $4
    WHERE id = $1 AND build_id = $2`,
  [job.id, job.build_id, now, builtPhotoCount])
  return rowCount === 1
}

/** Returns whether this worker still held the job. */
export async function markExportReady (database, { job, fileKey, bytes, albumVersion, photoCount }) {
  const { rowCount } = await database.query(`
    UPDATE export_jobs
    SET status = 'ready', file_key = $3, bytes = $4, album_version = $5, built_photo_count = $6,
        completed_build_count = completed_build_count + 1
    WHERE id = $1 AND build_id = $2`,
  [job.id, job.build_id, fileKey, bytes, albumVersion, photoCount])
  return rowCount === 1
}

export async function releaseExport (database, { job, status }) {
  await database.query(`
    UPDATE export_jobs SET status = $3, build_id = NULL, built_photo_count = 0
    WHERE id = $1 AND build_id = $2`,
  [job.id, job.build_id, status])
}

export function listObsoleteFiles (database, now) {
  return queryRows(database, `
    SELECT id, file_key FROM export_jobs
    WHERE file_key IS NOT NULL AND (
      expires_at <= $1 OR album_version IS DISTINCT FROM
        (SELECT album_version FROM album_versions WHERE event_id = export_jobs.event_id)
    )`,
  [now])
}

export async function clearFileKey (database, job) {
  await database.query(
    'UPDATE export_jobs SET file_key = NULL WHERE id = $1 AND file_key = $2', [job.id, job.file_key])
}
