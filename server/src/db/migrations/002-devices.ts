export const sql = `
create table devices (
  id uuid primary key,
  created_at timestamptz not null,
  last_seen_at timestamptz not null,
  platform text not null check (platform in ('ios', 'android')),
  push_token text,
  -- HH:mm in Korea.
  quiet_start text,
  quiet_end text,
  notify_new_deal boolean not null default true,
  notify_record boolean not null default true,
  morning_report boolean not null default true,
  language text not null default 'ko',
  report_region_code text collate "C" not null default '00000',
  -- The last day whose morning push was queued or passed over.
  morning_on date not null default 'epoch',
  -- How many alerts have a place in the pushes of that day.
  placed_on date,
  placed_count integer not null default 0,
  -- How many alerts the summary of that day is known to have shown.
  summarized_on date,
  summarized_count integer not null default 0
) with (fillfactor = 85);
create index devices_awaiting_morning
  on devices (report_region_code, morning_on)
  where morning_report and push_token is not null;
create index reports_by_date on reports (date);

create table favorites (
  device_id uuid references devices on delete cascade,
  complex_id text collate "C",
  created_at timestamptz not null,
  alerts_on boolean not null default true,
  size_bands text[] not null default '{le60,60to85,85to135,gt135}',
  primary key (device_id, complex_id)
);
create index favorites_alerting on favorites (complex_id) where alerts_on;

create sequence alert_numbers cache 100;

create table alerts (
  -- Begins with created_at, so it orders the inbox and finds what is old.
  id uuid primary key,
  device_id uuid not null references devices on delete cascade,
  deal_id bigint not null,
  created_at timestamptz not null,
  sent_at timestamptz,
  read boolean not null default false,
  complex_id text collate "C" not null,
  kind text not null check (kind in ('newDeal', 'record')),
  -- "failed" is every alert that will never be pushed, whatever the reason.
  status text not null default 'queued'
    check (status in ('queued', 'held', 'sent', 'failed')),
  unique (device_id, deal_id) include (id, read)
) with (autovacuum_vacuum_scale_factor = 0.01);

-- What is still to be pushed. It is apart from the year of alerts, so that
-- the table which every phone asks about stays small. It keeps its empty
-- pages: a plan made for an empty table would scan it all once a load fills it.
create table pushes (
  -- An alert's push has the alert's id.
  id uuid primary key,
  device_id uuid not null,
  -- Null for the morning push.
  deal_id bigint,
  created_at timestamptz not null,
  -- When a sender next looks at it.
  review_at timestamptz not null,
  -- The relay is not handed it again before this.
  retry_at timestamptz,
  attempts integer not null default 0,
  -- Its place among the device's alerts of that day, once it has been due.
  placed_on date,
  place integer
) with (vacuum_truncate = false);
create index pushes_by_device on pushes (device_id);
create index pushes_to_review on pushes (review_at);

-- In place of a foreign key, which would check every row that a load queues.
-- Whatever queues a push holds a lock on its device.
create function delete_pushes_of_device() returns trigger language plpgsql as $$
begin
  delete from pushes where device_id = old.id;
  return null;
end $$;
create trigger pushes_go_with_device after delete on devices
  for each row execute function delete_pushes_of_device();
`;
