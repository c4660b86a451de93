-- Text as search compares it: without accents or case.
create function fold_for_search(typed text) returns text
  language sql immutable parallel safe
  return lower(unaccent('unaccent', regexp_replace(normalize(typed, nfkd), '[\u0300-\u036f]', '', 'g')));

alter table members
  -- Starts with a space, so that every word follows one.
  add search_text text generated always as (' ' || fold_for_search(display_name) || ' ' || username) stored,
  -- People reads this and never the time itself. It is null for a member who hides their activity.
  add active_on date generated always as (
    case when show_activity then (greatest(last_active_at, joined_at) at time zone 'UTC')::date end
  ) stored,
  -- Set while a report that may involve a minor waits. It hides the member as a hide rule would, from everyone.
  add profile_withheld boolean not null default false,
  -- For each account type in hidden_from, when the member left its sight.
  add hidden_since jsonb not null default '{}';

create index on members using gin (search_text gin_trgm_ops) with (fastupdate = off);
create index on members (username collate "C");
create index on members (active_on, id) where status = 'active';
create index on members (joined_at desc, id desc) where status = 'active';
create index on members (left(approx_geohash, 5), id) where show_in_nearby;
create index on members (left(approx_geohash, 4), id) where show_in_nearby;
create index on members (left(approx_geohash, 3), id) where show_in_nearby;

-- A member's own record of their blocks. It holds a name only as they could see it at the time, and takes any id,
-- so that reading it back tells them nothing new.
create table block_list (
  blocker_id uuid not null references members on delete cascade,
  blocked_id uuid not null,
  display_name text,
  username text,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id)
);
create index on block_list (blocker_id, created_at desc, blocked_id desc);
create index on block_list (blocked_id);
