-- Up Migration
CREATE TABLE map_tiles (
  z smallint NOT NULL,
  x integer NOT NULL,
  y integer NOT NULL,
  gzip_data bytea NOT NULL,
  checksum text GENERATED ALWAYS AS (md5(gzip_data)) STORED,
  PRIMARY KEY (z, x, y)
);
-- The data is already compressed.
ALTER TABLE map_tiles ALTER gzip_data SET STORAGE EXTERNAL;

-- A leg runs from one stop to the next.
CREATE TABLE shuttle_paths (
  route_id text PRIMARY KEY,
  leg_polylines text[] NOT NULL
);

-- Down Migration
DROP TABLE shuttle_paths, map_tiles;
