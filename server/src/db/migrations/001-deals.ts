export const sql = `
create table regions (
  code text collate "C" primary key,
  name text not null,
  short_name text not null,
  name_en text not null,
  level text not null check (level in ('province', 'sigungu')),
  parent_code text collate "C"
);

create table complexes (
  id text collate "C" primary key,
  name text not null,
  region_code text collate "C" not null,
  dong_name text not null,
  lot text,
  -- The 19-digit number that the cadastral map knows the lot by.
  parcel_number text collate "C",
  -- Road and building number: "통일로 246-20".
  road_address text,
  year_built smallint
);
create index on complexes (region_code);

create type size_band as enum ('le60', '60to85', '85to135', 'gt135');

-- No foreign keys: checking them row by row would dominate a bulk load.
create table deals (
  id bigint generated always as identity primary key,
  deal_date date not null,
  -- Null until a read shows the deal live.
  filed_on date,
  price_manwon integer not null,
  prev_peak_manwon integer,
  size_band size_band not null,
  floor smallint,
  live_rows smallint not null,
  is_news boolean not null,
  is_record boolean not null default false,
  direct boolean not null,
  -- True with live_rows above 0 means "no longer listed".
  cancelled boolean not null,
  complex_id text collate "C" not null,
  region_code text collate "C" not null,
  area_m2 numeric not null,
  -- The first of an unbroken run of reads that missed the deal.
  missing_since date,
  -- The day on which it was cancelled while it held a record.
  record_withdrawn_on date,
  -- A second district that returns the deal.
  also_in_region text collate "C"
) with (autovacuum_vacuum_insert_scale_factor = 0.002,
        autovacuum_vacuum_scale_factor = 0.002);
create unique index deals_key
  on deals (complex_id, deal_date, price_manwon, area_m2, floor)
  nulls not distinct;
create index deals_by_district on deals (region_code, deal_date);
create index deals_in_filing_order
  on deals (complex_id, size_band, filed_on, deal_date)
  include (price_manwon, area_m2, floor, direct, id) where not cancelled;
create index deals_news on deals (filed_on, region_code) where is_news;
create index deals_withdrawn on deals (record_withdrawn_on)
  where record_withdrawn_on is not null;
create index deals_shared on deals (also_in_region)
  where also_in_region is not null;

create table month_reads (
  region_code text collate "C",
  month text collate "C",
  first_read_on date not null,
  ever_had_rows boolean not null,
  last_row_count integer not null,
  primary key (region_code, month)
);

create table district_histories (
  region_code text collate "C" primary key,
  history_since text collate "C",
  history_complete boolean not null
);

create table loads (
  id integer generated always as identity primary key,
  kind text not null check (kind in ('full', 'recent', 'backfill')),
  date date not null,
  feed_name text not null default 'molit',
  -- The connection that holds the lock: a load whose connection is gone is over.
  backend_pid integer not null default pg_backend_pid(),
  started_at timestamptz not null,
  finished_at timestamptz,
  districts text[] not null,
  -- Districts read in full and published, so a killed load can be resumed.
  done_districts text[] not null default '{}',
  -- What was read of the other districts, so a retry asks only for the rest.
  part_reads jsonb not null default '{}',
  requests integer not null default 0,
  quota_remaining integer,
  stopped_by text
);
create index on loads (date);

-- Everything else in a report follows the deals as they are now.
create table reports (
  region_code text collate "C",
  date date,
  temperature smallint not null,
  temperature_inputs jsonb not null,
  primary key (region_code, date)
);

-- Written with the deals, so that a killed load's reports are not forgotten.
create table unpublished_days (
  date date primary key,
  is_own_day boolean not null
);

-- Raised by whatever changes a cached reply.
create table data_version (version bigint not null);
insert into data_version values (0);
`;
