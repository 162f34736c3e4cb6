-- Up Migration
-- The walk between two nearby stops, once per pair. to_code is a bus stop code or a station code;
-- a walk to a station goes through exit_name and ends at the platform.
CREATE TABLE walking_transfers (
  from_stop_code text NOT NULL,
  to_code text NOT NULL,
  distance_meters smallint NOT NULL,
  exit_name text,
  PRIMARY KEY (from_stop_code, to_code)
);

-- Down Migration
DROP TABLE walking_transfers;
