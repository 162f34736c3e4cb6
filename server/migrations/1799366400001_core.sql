-- Up Migration
CREATE TABLE data_imports (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  checksum text NOT NULL,
  imported_at timestamptz NOT NULL DEFAULT now()
);

-- The last good response of each upstream feed, shared by all server instances.
CREATE TABLE feed_responses (
  key text PRIMARY KEY,
  value json NOT NULL,
  fetched_at timestamptz NOT NULL
);

CREATE TABLE public_holidays (
  date date PRIMARY KEY,
  name text NOT NULL
);

-- Down Migration
DROP TABLE public_holidays, feed_responses, data_imports;
