-- Identical records of one UTC day share a row. No column identifies a person or a device.
CREATE TABLE telemetry_records (
  day date NOT NULL,
  source text NOT NULL,
  name text NOT NULL,
  message text NOT NULL,
  stack text NOT NULL,
  record_count integer NOT NULL
);
CREATE UNIQUE INDEX ON telemetry_records (day, source, name, md5(message), md5(stack));
