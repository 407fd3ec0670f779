export const sql = `
-- A complex as K-apt knows it. The Seoul file uses the same codes.
create table listings (
  code text collate "C",
  source text check (source in ('kapt', 'seoul')),
  name text not null,
  -- {districts, dongs, lots, roads}, spelled as the matcher compares them.
  address jsonb not null,
  year_built smallint,
  rental boolean not null,
  units integer,
  builder text,
  heating text,
  parking_spaces integer,
  -- Every point here is (longitude, latitude).
  location point,
  primary key (code, source)
);

-- A complex has one certain row, or a row for each listing that it might be.
create table listing_matches (
  complex_id text collate "C",
  code text collate "C",
  certain boolean not null,
  primary key (complex_id, code)
);

-- A digest of each district's complexes as they were when last matched.
create table matched_districts (
  region_code text collate "C" primary key,
  digest numeric not null
);

create table billed_areas (
  code text collate "C" primary key,
  area_m2 double precision not null
);

create table common_fees (
  code text collate "C" primary key,
  month text collate "C" not null,
  total_won double precision not null
);

-- Any of the country's 39 million parcels may hold a complex that trades later.
-- Arrays keep a parcel in 12 bytes; a row and its index entry would take 66.
create table dong_parcels (
  -- The first 10 digits of the parcel number; a lot is the other 9.
  dong_code text collate "C" primary key,
  lots integer[] not null,
  lngs real[] not null,
  lats real[] not null
);

create table station_stops (
  name text not null,
  line text not null,
  location point not null
);
create index on station_stops using gist (location);

create table schools (
  name text not null,
  level text not null check (level in ('elementary', 'middle', 'high')),
  location point not null
);
create index on schools using gist (location);

create table school_zones (
  name text not null,
  level text not null check (level in ('elementary', 'middle')),
  bounds box not null,
  -- In millionths of a degree. Parts and holes alike: a point is inside if an
  -- odd number of them hold it.
  rings polygon[] not null
);
create index on school_zones using gist (bounds);

create view complex_locations as
select c.id as complex_id, coalesce(l.location, (
  select point(p.lngs[i], p.lats[i])
  from dong_parcels p, array_position(p.lots, right(c.parcel_number, 9)::int) i
  where p.dong_code = left(c.parcel_number, 10)
)) as location
from complexes c
left join listing_matches m on m.complex_id = c.id and m.certain
left join listings l on l.code = m.code and l.source = 'seoul';
`;
