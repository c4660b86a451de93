create table places (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  type text not null check (type in ('beach', 'resort', 'campground', 'club', 'hot_spring', 'sauna')),
  country_code text not null check (length(country_code) = 2),
  lat double precision,
  lng double precision,
  time_zone text,
  description text not null default '',
  -- A removed place keeps its row, because posts and plans point at it. A withheld one is hidden by a report.
  status text not null check (status in ('pending', 'published', 'withheld', 'removed')),
  -- Whether a moderator has checked the point.
  confirmed boolean not null default false,
  credit text,
  import_key text unique,
  suggested_by uuid references members on delete set null,
  rating_avg double precision,
  rating_count integer not null default 0,
  created_at timestamptz not null,
  check (status = 'pending' or (lat, lng, time_zone) is not null)
);
create index on places (status, created_at, id);
create index on places (country_code, created_at, id);
create index on places (suggested_by);

-- Holds one row once the starter directory has been loaded.
create table starter_directory (loaded boolean primary key check (loaded));

create table place_pictures (
  id uuid primary key default gen_random_uuid(),
  place_id uuid not null references places on delete cascade,
  media_id uuid not null unique references media on delete cascade,
  -- An offered picture stays part of its post, and leaves the gallery with it.
  offered_by uuid references members on delete cascade,
  status text not null check (status in ('pending', 'approved', 'rejected')),
  credit text,
  -- Of an imported file, so that a second import knows it.
  checksum text,
  created_at timestamptz not null,
  unique (place_id, checksum)
);
create index on place_pictures (offered_by);
create index on place_pictures (created_at, id) where status = 'pending';

create table place_comments (
  id uuid primary key default gen_random_uuid(),
  place_id uuid not null references places on delete cascade,
  author_id uuid not null references members on delete cascade,
  client_id text,
  text text not null,
  rating integer check (rating between 1 and 5),
  withheld boolean not null default false,
  created_at timestamptz not null,
  deleted_at timestamptz,
  unique (author_id, client_id)
);
create unique index on place_comments (place_id, author_id) where rating is not null and deleted_at is null;
create index on place_comments (place_id, created_at, id);
create index on place_comments (deleted_at) where deleted_at is not null;

create table drop_ins (
  id uuid primary key default gen_random_uuid(),
  place_id uuid not null references places on delete cascade,
  member_id uuid not null references members on delete cascade,
  timing text not null check (timing in ('now', 'today', 'weekend')),
  expires_at timestamptz not null,
  created_at timestamptz not null,
  unique (member_id, place_id)
);
create index on drop_ins (place_id, created_at, id);
create index on drop_ins (expires_at);
