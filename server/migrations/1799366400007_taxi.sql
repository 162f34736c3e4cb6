-- Up Migration
CREATE TABLE taxi_stands (
  code text PRIMARY KEY,
  name text NOT NULL,
  road_name text,
  kind text NOT NULL CHECK (kind IN ('stand', 'stop')),
  is_barrier_free boolean NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);

-- Down Migration
DROP TABLE taxi_stands;
