alter table members
  add can_quarantine boolean not null default true,
  -- The address's keyed hash, on an account deleted with a report open and on the one that then takes the address.
  add email_mark bytea;
create index on members (photo_submitted_at, id) where photo_status = 'pending' and status = 'active';
create index on members (email_mark) where email_mark is not null;
create index on members (id) where role = 'moderator';
create index on members (created_at, id) where status = 'suspended';

-- The reports on one item, which are decided together. Its id is that of the first of them.
create table report_cases (
  id uuid primary key,
  target_type text not null,
  target_id uuid not null,
  author_id uuid references members on delete set null,
  state text not null default 'open' check (state in ('open', 'actioned', 'dismissed')),
  urgent boolean not null default false,
  -- The item is hidden from everyone while any of its cases withholds it: in quarantine, or removed.
  withholds boolean not null default false,
  created_at timestamptz not null,
  decided_at timestamptz,
  evidence_erased boolean not null default false,
  check ((state = 'open') = (decided_at is null))
);
create unique index on report_cases (target_id, target_type) where state = 'open';
create index on report_cases (target_id);
create index on report_cases ((not urgent), created_at, id) where state = 'open';
create index on report_cases (decided_at, id) where state <> 'open' and not evidence_erased;
create index on report_cases (author_id);

-- Those besides its author who answer for the item, such as co-hosts. As moderators they never see the case.
create table report_parties (
  case_id uuid not null references report_cases on delete cascade,
  member_id uuid not null references members on delete cascade,
  primary key (case_id, member_id)
);
create index on report_parties (member_id);

create table reports (
  id uuid primary key default gen_random_uuid(),
  case_id uuid not null references report_cases on delete cascade,
  reporter_id uuid references members on delete set null,
  target_type text not null,
  target_id uuid not null,
  reason text not null,
  note text not null default '',
  quarantines boolean not null default false,
  snapshot jsonb,
  created_at timestamptz not null,
  unique (case_id, reporter_id)
);
create index on reports (reporter_id, target_id);

-- A decision against a member, which they can read and appeal.
create table sanctions (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members on delete cascade,
  moderator_id uuid references members on delete set null,
  kind text not null check (kind in ('removal', 'warning', 'suspension')),
  reason text not null,
  case_id uuid references report_cases on delete set null,
  state text not null default 'in_force' check (state in ('in_force', 'served', 'lifted', 'overturned')),
  created_at timestamptz not null,
  ends_at timestamptz check (ends_at is null or kind = 'suspension')
);
create index on sanctions (member_id, created_at, id);
create index on sanctions (moderator_id);
create index on sanctions (case_id);
create index on sanctions (ends_at) where state = 'in_force' and ends_at is not null;

create table appeals (
  id uuid primary key references sanctions on delete cascade,
  text text not null,
  state text not null default 'open' check (state in ('open', 'approved', 'rejected')),
  answer text not null default '',
  created_at timestamptz not null
);
create index on appeals (created_at, id) where state = 'open';

create table verifications (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null unique references members on delete cascade,
  state text not null check (state in ('posing', 'pending', 'rejected')),
  pose text not null,
  posed_at timestamptz not null,
  selfie_id uuid,
  submitted_at timestamptz,
  rejection text
);
create index on verifications (submitted_at, id) where state = 'pending';

create table account_flags (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null unique references members on delete cascade,
  allowances text[] not null,
  times integer not null default 1,
  created_at timestamptz not null
);
create index on account_flags (created_at, id);

-- All that remains of a suspended account after deletion.
create table suspended_addresses (
  email_mark bytea primary key,
  ends_at timestamptz
);

create table email_mark_key (
  single boolean primary key default true check (single),
  key bytea not null
);

create table audit_log (
  id uuid primary key default gen_random_uuid(),
  moderator_id uuid references members on delete set null,
  action text not null,
  member_id uuid references members on delete set null,
  subject_id uuid,
  reason text not null default '',
  detail jsonb not null default '{}',
  created_at timestamptz not null
);
create index on audit_log (created_at, id);
create index on audit_log (member_id, created_at, id);
create index on audit_log (moderator_id);

-- The one change allowed is that a purged member drops out, and with them whatever was written about them.
create function guard_audit_log() returns trigger language plpgsql as $$
declare
  allowed audit_log;
begin
  if tg_op = 'UPDATE' then
    allowed := old;
    if new.moderator_id is null and not exists (select from members where id = old.moderator_id) then
      allowed.moderator_id := null;
    end if;
    if new.member_id is null and not exists (select from members where id = old.member_id) then
      allowed.member_id := null;
    end if;
    if new is not distinct from allowed then
      if new.member_id is distinct from old.member_id then
        new.subject_id := null;
        new.reason := '';
      end if;
      return new;
    end if;
  end if;
  raise exception 'The audit log cannot be changed.';
end $$;
create trigger guard_rows before update or delete on audit_log for each row execute function guard_audit_log();
create trigger guard_table before truncate on audit_log execute function guard_audit_log();
