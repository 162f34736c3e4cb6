-- Up Migration

-- A row with a kind can be named in a question; a row with a category is found by a nearby search.
CREATE TABLE places (
  name text NOT NULL,
  name_zh text,
  alt_names text[] NOT NULL,
  kind text,
  category text,
  keywords text[] NOT NULL,
  address text,
  is_address_approximate boolean NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  prominence real NOT NULL CHECK (prominence BETWEEN 0 AND 1),
  CHECK (kind IS NOT NULL OR category IS NOT NULL)
);

-- One row for each block or house. tenants holds the other names registered at the address.
CREATE TABLE addresses (
  block text NOT NULL,
  road text NOT NULL,
  postal_code text,
  building text,
  tenants text[] NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);

-- Down Migration
DROP TABLE addresses, places;
