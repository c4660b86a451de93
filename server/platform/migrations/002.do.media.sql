create table media (
  id uuid primary key,
  owner_id uuid references members on delete set null,
  kind text not null check (kind in ('photo', 'video')),
  width integer not null,
  height integer not null,
  duration_sec integer,
  placeholder text,
  -- Of the largest size.
  bytes integer not null default 0,
  description text not null default '',
  moderation text not null default 'pending' check (moderation in ('pending', 'ok', 'removed')),
  -- What it is attached to decides who may see it.
  subject_type text,
  subject_id uuid,
  position integer not null default 0,
  erase_after timestamptz,
  created_at timestamptz not null
);
create index on media (subject_id, position);
create index on media (owner_id);
create index on media (erase_after) where erase_after is not null;

-- A file is not erased while something, such as a report, holds it.
create table media_holds (
  media_id uuid not null references media on delete cascade,
  holder_id uuid not null,
  primary key (media_id, holder_id)
);
create index on media_holds (holder_id);

-- Files that may have no row: noted before an upload is written and when a row is deleted, so a crash strands none.
create table loose_files (
  id uuid primary key default gen_random_uuid(),
  file_id uuid not null,
  check_after timestamptz not null
);
create index on loose_files (check_after);
