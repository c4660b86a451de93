-- Rises when messages are hidden from or revealed to this member, which tells their devices to fetch afresh.
alter table members add column chat_epoch integer not null default 0;
create index on friendships (member_id, created_at desc, friend_id desc);

-- Every message updates its conversation's row, so the pages keep room for that and no such column is indexed.
create table conversations (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('direct', 'group', 'plan')),
  title text,
  open boolean not null,
  ever_opened boolean not null,
  -- Counts messages and changes to them. Taken under this row's lock, so its order is the order of commits.
  version bigint not null default 0,
  -- As `members.chat_epoch`, for everyone in the conversation.
  epoch integer not null default 0,
  active_at timestamptz not null
) with (fillfactor = 50);

insert into conversations (id, kind, open, ever_opened, active_at)
values ('00000000-0000-4000-8000-000000000000', 'group', true, true, 'epoch');

create table participants (
  conversation_id uuid not null references conversations on delete cascade,
  member_id uuid not null references members on delete cascade,
  -- The other side of a direct chat.
  peer_id uuid references members on delete set null,
  host boolean not null default false,
  muted boolean not null default false,
  read_seq bigint not null default 0,
  -- Moves only while read receipts are on, so switching them on tells nothing about the past.
  receipt_seq bigint not null default 0,
  -- The row outlives leaving, so that what had arrived can still be reported.
  left_at timestamptz,
  primary key (conversation_id, member_id),
  unique (member_id, peer_id)
) with (fillfactor = 80);
create index on participants (peer_id) where peer_id is not null;

create table requests (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('friend', 'chat')),
  from_id uuid not null references members on delete cascade,
  to_id uuid not null references members on delete cascade,
  state text not null default 'pending' check (state in ('pending', 'accepted', 'declined', 'withdrawn')),
  conversation_id uuid references conversations on delete cascade,
  first_message text,
  withheld boolean not null default false,
  created_at timestamptz not null,
  -- When it was last answered or withdrawn.
  settled_at timestamptz,
  check (from_id <> to_id)
);
create unique index on requests (from_id, to_id, kind) where state in ('pending', 'declined');
create index on requests (from_id, to_id);
create index on requests (from_id, created_at desc, id desc) where state in ('pending', 'declined');
create index on requests (to_id, state, created_at desc, id desc);
create index on requests (conversation_id) where conversation_id is not null;
create index on requests (settled_at) where state in ('accepted', 'withdrawn');

create table messages (
  id uuid primary key,
  conversation_id uuid not null references conversations on delete cascade,
  -- The conversation's version when the message was sent, and when it last changed.
  seq bigint not null,
  version bigint not null,
  sender_id uuid references members on delete set null,
  client_id text collate "C" not null,
  text text not null,
  -- These four may outlive what they name.
  media_id uuid,
  gif_id text,
  plan_id uuid,
  reply_to_id uuid,
  media_kind text check (media_kind in ('photo', 'video')),
  nudity boolean not null default false,
  view_once boolean not null default false,
  -- Set on a first message until its request is accepted.
  request_id uuid,
  -- Set when the sender deletes their account: the account types and member ids that could not see them.
  hidden_from text[],
  withheld boolean not null default false,
  created_at timestamptz not null,
  deleted_at timestamptz,
  unique (conversation_id, seq),
  unique (sender_id, client_id)
);
create index on messages (conversation_id, version) where version > seq;
create index on messages (reply_to_id) where reply_to_id is not null;
create index on messages (request_id) where request_id is not null;
create index on messages (media_id) where view_once;
create index on messages (deleted_at) where deleted_at is not null and text <> '';

create table message_reactions (
  message_id uuid not null references messages on delete cascade,
  member_id uuid not null references members on delete cascade,
  kind text not null,
  primary key (message_id, member_id)
);
create index on message_reactions (member_id);

create table view_once_openings (
  message_id uuid not null references messages on delete cascade,
  member_id uuid not null references members on delete cascade,
  primary key (message_id, member_id)
);
create index on view_once_openings (member_id);
