import { queryRows } from '#src/database.js'

const RETENTION_DAYS = 30

export async function listVisibleNames (database, { hostId, deviceTokenHash }) {
  const rows = await queryRows(database, `
    WITH visible_events AS (
      SELECT id FROM events WHERE host_id = $1
      UNION SELECT event_id FROM guest_devices WHERE device_token_hash = $2
    )
    SELECT name FROM events WHERE id IN (TABLE visible_events)
    UNION SELECT display_name FROM guests WHERE event_id IN (TABLE visible_events)`,
  [hostId, deviceTokenHash])
  return rows.map(row => row.name)
}

// The fixed row order keeps concurrent batches from deadlocking.
export async function upsertRecords (database, { source, records, now }) {
  await database.query(`
    INSERT INTO telemetry_records (day, source, name, message, stack, record_count)
    SELECT ($1::timestamptz AT TIME ZONE 'UTC')::date, $2, name, message, stack, count(*)
    FROM unnest($3::text[], $4::text[], $5::text[]) AS records (name, message, stack)
    GROUP BY name, message, stack
    ORDER BY name, message, stack
    ON CONFLICT (day, source, name, md5(message), md5(stack))
    DO UPDATE SET record_count = telemetry_records.record_count + excluded.record_count`,
  [now, source, ...['name', 'message', 'stack'].map(field => records.map(record => record[field]))])
}

export async function deleteExpiredTelemetry (database, now) {
  await database.query(`
    DELETE FROM telemetry_records WHERE day <= ($1::timestamptz AT TIME ZONE 'UTC')::date - $2::integer`,
  [now, RETENTION_DAYS])
}
