-- Up Migration
-- The walking and driving graphs, one row for each field. Most fields are typed arrays, so a value
-- is stored as written by v8.serialize and needs no parsing at start-up.
CREATE TABLE street_graph_fields (
  mode text NOT NULL CHECK (mode IN ('walk', 'drive')),
  name text NOT NULL,
  value bytea NOT NULL,
  PRIMARY KEY (mode, name)
);

-- Floating-point arrays barely compress.
ALTER TABLE street_graph_fields ALTER COLUMN value SET STORAGE EXTERNAL;

-- Down Migration
DROP TABLE street_graph_fields;
