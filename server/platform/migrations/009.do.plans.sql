create table plans (
  id uuid primary key default gen_random_uuid(),
  client_id text,
  place_id uuid not null references places on delete cascade,
  -- The lead host. Every host, this one included, also has a row in plan_members.
  host_id uuid not null references members on delete cascade,
  title text not null,
  description text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  capacity integer,
  attendee_count integer not null default 0,
  audience text not null check (audience in ('members', 'verified', 'friends')),
  needs_approval boolean not null,
  newcomer_friendly boolean not null,
  bring text not null,
  photo_rule text not null check (photo_rule in ('none', 'ask_first')),
  meeting_point text not null,
  -- Tells a calendar that a file replaces an earlier one.
  revision integer not null default 0,
  -- When the next reminder, or the closing question, is due.
  notice_due_at timestamptz,
  cancelled_at timestamptz,
  cancel_reason text,
  withheld boolean not null default false,
  created_at timestamptz not null,
  unique (host_id, client_id),
  check (ends_at > starts_at),
  constraint within_capacity check (attendee_count <= capacity)
);
create index on plans (starts_at, id) where cancelled_at is null;
create index on plans (place_id, starts_at, id);
create index on plans (notice_due_at) where notice_due_at is not null;

create sequence plan_turns;

-- A row outlives leaving: it keeps a removed member out, and keeps the plan reportable.
create table plan_members (
  plan_id uuid not null references plans on delete cascade,
  member_id uuid not null references members on delete cascade,
  status text not null default 'none'
    check (status in ('none', 'requested', 'waiting', 'going', 'host', 'declined', 'removed')),
  -- The order of asking. It is drawn under the plan's lock, so it is also the order of commits.
  turn bigint not null default nextval('plan_turns'),
  invitation text check (invitation in ('guest', 'cohost')),
  note text not null default '',
  unlisted boolean not null default false,
  warned_of_block boolean not null default false,
  all_well boolean,
  primary key (plan_id, member_id)
);
create index on plan_members (plan_id, status, turn);
create index on plan_members (member_id, status);

-- What an edit replaced, kept so that rewording a plan does not escape a report.
create table plan_wordings (
  plan_id uuid not null references plans on delete cascade,
  text text not null,
  replaced_at timestamptz not null
);
create index on plan_wordings (plan_id);
create index on plan_wordings (replaced_at);
