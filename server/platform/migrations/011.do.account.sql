alter table members add column deleted_at timestamptz;
create index on members (deleted_at) where deleted_at is not null;

-- Kept only to be revoked. A token whose member has left waits here until Apple has confirmed that.
create table apple_tokens (
  refresh_token text primary key,
  member_id uuid references members on delete set null
);
create index on apple_tokens (member_id);
