create table places (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  type text not null check (type in ('beach', 'resort', 'campground', 'club', 'hot_spring', 'sauna')),
  country_code text not null check (length(country_code) = 2),
  lat double precision,
  lng double precision,
  time_zone text,
  description text not null default '',
  status text not null check (status in ('pending', 'published')),
  created_at timestamptz not null,
  check (status <> 'published' or (lat, lng, time_zone) is not null)
);
