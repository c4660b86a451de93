create table notifications (
  id uuid primary key default gen_random_uuid(),
  recipient_id uuid not null references members on delete cascade,
  actor_id uuid references members on delete cascade,
  kind text not null,
  subject_type text not null,
  subject_id uuid not null,
  detail jsonb not null default '{}',
  created_at timestamptz not null,
  read_at timestamptz
);
create index on notifications (recipient_id, created_at desc, id desc);
