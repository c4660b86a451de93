create table reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid references members on delete set null,
  target_type text not null,
  target_id uuid not null,
  created_at timestamptz not null
);
create index on reports (reporter_id, target_id);
