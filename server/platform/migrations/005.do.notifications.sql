create table notifications (
  id uuid primary key default gen_random_uuid(),
  recipient_id uuid not null references members on delete cascade,
  actor_id uuid references members on delete cascade,
  kind text not null,
  subject_type text not null,
  subject_id uuid not null,
  detail jsonb not null default '{}',
  -- The recipient's choice that silences it, and the name it shares with the rest of its entry.
  choice text,
  thread text,
  created_at timestamptz not null,
  read_at timestamptz
);
create index on notifications (recipient_id, created_at desc, id desc);
create index on notifications (recipient_id, created_at desc, id desc) where read_at is null;
create index on notifications (recipient_id, thread, created_at, id) where thread is not null;
create index on notifications (subject_id, actor_id);
create index on notifications (actor_id, recipient_id);
create index on notifications (created_at);

-- Only the choices that a member has made; the defaults are in rules/notifications.js.
alter table members add notification_choices jsonb not null default '{}';
