-- Up Migration
CREATE TABLE bus_stops (
  code text PRIMARY KEY,
  name text NOT NULL,
  road_name text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);

-- LTA publishes services and routes at different times, so either can lack the other's rows.
CREATE TABLE bus_services (
  service_no text NOT NULL,
  direction smallint NOT NULL,
  category text NOT NULL,
  loop_name text,
  am_peak_headway_minutes real,
  am_offpeak_headway_minutes real,
  pm_peak_headway_minutes real,
  pm_offpeak_headway_minutes real,
  PRIMARY KEY (service_no, direction)
);

-- Each *_minutes column is {first bus, last bus} in minutes after the midnight that starts the
-- service day, or NULL when the service does not run on that day type.
CREATE TABLE bus_calls (
  service_no text NOT NULL,
  direction smallint NOT NULL,
  stop_sequence smallint NOT NULL,
  stop_code text NOT NULL REFERENCES bus_stops DEFERRABLE INITIALLY DEFERRED,
  distance_meters integer NOT NULL,
  weekday_minutes smallint[],
  saturday_minutes smallint[],
  sunday_minutes smallint[],
  PRIMARY KEY (service_no, direction, stop_sequence)
);
CREATE INDEX ON bus_calls (stop_code);

CREATE TABLE bus_shapes (
  service_no text NOT NULL,
  direction smallint NOT NULL,
  polyline text NOT NULL,
  PRIMARY KEY (service_no, direction)
);

CREATE TABLE bus_berths (
  stop_code text NOT NULL,
  service_no text NOT NULL,
  berth text NOT NULL,
  PRIMARY KEY (stop_code, service_no, berth)
);

-- Down Migration
DROP TABLE bus_berths, bus_shapes, bus_calls, bus_services, bus_stops;
