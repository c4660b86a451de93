create extension if not exists pg_trgm;
create extension if not exists unaccent;

-- An account, its profile and its membership share a row: the gate and the visibility rule read all three.
create table members (
  id uuid primary key default gen_random_uuid(),
  email text unique,
  apple_subject text unique,
  status text not null default 'pending_photo' check (status in ('pending_photo', 'active', 'suspended', 'deleted')),
  appointed_moderator boolean not null default false,
  configured_moderator boolean not null default false,
  role text not null generated always as (
    case when appointed_moderator or configured_moderator then 'moderator' else 'member' end
  ) stored,
  created_at timestamptz not null,

  -- When Setup first succeeded. The profile is empty until then.
  joined_at timestamptz,
  display_name text,
  username text unique check (username = lower(username)),
  account_type text check (account_type in ('single_man', 'single_woman', 'couple', 'other')),
  birth_date date,
  bio text not null default '',
  experience text check (experience in ('curious', 'newcomer', 'long_time')),
  verified boolean not null default false,
  -- The latest photo, which its owner sees, and the last approved one, which others see.
  photo_id uuid,
  photo_status text check (photo_status in ('pending', 'approved', 'rejected')),
  photo_submitted_at timestamptz,
  photo_rejection text,
  approved_photo_id uuid,

  hidden_from text[] not null default '{}',
  show_in_nearby boolean not null default false,
  approx_geohash text check (length(approx_geohash) = 5),
  show_activity boolean not null default true,
  read_receipts boolean not null default true,
  requests_from text not null default 'everyone'
    check (requests_from in ('everyone', 'verified', 'friends_of_friends', 'nobody')),
  last_active_at timestamptz,

  plan text check (plan in ('weekly', 'yearly', 'lifetime')),
  period_end timestamptz,
  provider_ref text,

  check (show_in_nearby or approx_geohash is null),
  check ((period_end is not null) = (plan in ('weekly', 'yearly') is true))
);

create table sign_in_codes (
  email text primary key,
  code_hash bytea not null,
  tries integer not null default 0,
  expires_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  member_id uuid not null references members on delete cascade,
  device text not null,
  created_at timestamptz not null,
  last_used_at timestamptz not null
);
create index on sessions (member_id);

create table receipts (
  receipt text primary key,
  member_id uuid references members on delete set null,
  created_at timestamptz not null
);
create index on receipts (member_id);

create table blocks (
  blocker_id uuid not null references members on delete cascade,
  blocked_id uuid not null references members on delete cascade,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id, blocker_id);

-- Two rows for each friendship, one from each side.
create table friendships (
  member_id uuid not null references members on delete cascade,
  friend_id uuid not null references members on delete cascade,
  created_at timestamptz not null,
  primary key (member_id, friend_id),
  check (member_id <> friend_id)
);
create index on friendships (friend_id);

-- Unlogged: a count need not outlive a crash, and so costs no flush.
create unlogged table allowance_use (
  key text primary key,
  used integer not null,
  resets_at timestamptz not null
);

-- The running server processes. Each holds the advisory lock of its id, so a row without one is a process that died.
create unlogged table server_processes (id bigint primary key);
