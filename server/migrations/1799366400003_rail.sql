-- Up Migration
CREATE TABLE rail_schedules (
  id text PRIMARY KEY,
  day_types text[] NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL,
  added_dates date[] NOT NULL,
  removed_dates date[] NOT NULL
);

-- One row holds all trips of a schedule that have the same calls and run times. A trip's time at a
-- call is its start, in seconds after the midnight that starts the service day, plus the offset.
CREATE TABLE rail_trip_groups (
  id integer PRIMARY KEY,
  schedule_id text NOT NULL REFERENCES rail_schedules DEFERRABLE INITIALLY DEFERRED,
  station_codes text[] NOT NULL,
  arrival_offsets integer[] NOT NULL,
  departure_offsets integer[] NOT NULL,
  start_seconds integer[] NOT NULL
);

-- NULL means unknown.
CREATE TABLE station_exits (
  station_code text NOT NULL,
  name text NOT NULL,
  lat double precision,
  lng double precision,
  has_lift boolean,
  is_step_free boolean,
  landmarks text[] NOT NULL,
  PRIMARY KEY (station_code, name)
);

-- One row for each unordered pair of stations.
CREATE TABLE rail_fare_distances (
  from_station_code text NOT NULL,
  to_station_code text NOT NULL,
  distance_meters integer NOT NULL,
  discount_cents integer NOT NULL,
  PRIMARY KEY (from_station_code, to_station_code)
);

-- Down Migration
DROP TABLE rail_fare_distances, station_exits, rail_trip_groups, rail_schedules;
