create table posts (
  id uuid primary key default gen_random_uuid(),
  author_id uuid not null references members on delete cascade,
  client_id text not null,
  text text not null default '',
  audience text not null default 'members' check (audience in ('members', 'friends')),
  nudity boolean not null default false,
  allow_comments boolean not null default true,
  allow_reposts boolean not null default true,
  place_id uuid references places on delete set null,
  plan_id uuid,
  repost_of_id uuid references posts on delete cascade,
  created_at timestamptz not null,
  -- A story is a post that expires.
  expires_at timestamptz,
  edited_at timestamptz,
  deleted_at timestamptz,
  withheld boolean not null default false,
  -- Whom it could once reach, and so who may still report it: the author's hide toggles when it was written,
  -- and when it stopped being for all members.
  first_hidden_from text[] not null default '{}',
  narrowed_at timestamptz,
  unique (author_id, client_id),
  check (repost_of_id is null or (place_id, plan_id, expires_at) is null)
);
create index on posts (created_at desc, id desc) where expires_at is null and deleted_at is null;
create index on posts (author_id, created_at desc, id desc) where expires_at is null and deleted_at is null;
create index on posts (expires_at desc, id desc) where expires_at is not null;
create index on posts (author_id, expires_at) where expires_at is not null;
create index on posts (deleted_at) where deleted_at is not null;
create index on posts (repost_of_id) where repost_of_id is not null;
create index on posts (place_id) where place_id is not null;

-- Words that an edit replaced, kept for a while so that editing does not escape a report.
create table post_revisions (
  id uuid primary key default gen_random_uuid(),
  post_id uuid not null references posts on delete cascade,
  text text not null,
  written_at timestamptz not null,
  replaced_at timestamptz not null
);
create index on post_revisions (post_id);
create index on post_revisions (replaced_at);

create table post_reactions (
  post_id uuid not null references posts on delete cascade,
  member_id uuid not null references members on delete cascade,
  kind text not null,
  created_at timestamptz not null,
  primary key (post_id, member_id)
);
create index on post_reactions (post_id, created_at desc, member_id desc) include (kind);
create index on post_reactions (member_id);

create table post_comments (
  id uuid primary key default gen_random_uuid(),
  post_id uuid not null references posts on delete cascade,
  author_id uuid not null references members on delete cascade,
  client_id text not null,
  parent_id uuid references post_comments on delete cascade,
  -- A reply shares these with its parent, so that one index gives the comments in reading order.
  thread_id uuid not null generated always as (coalesce(parent_id, id)) stored,
  thread_at timestamptz not null,
  text text not null,
  created_at timestamptz not null,
  deleted_at timestamptz,
  withheld boolean not null default false,
  first_hidden_from text[] not null default '{}',
  unique (author_id, client_id)
);
create index on post_comments (post_id, thread_at, thread_id, created_at, id);
create index on post_comments (parent_id) where parent_id is not null;
create index on post_comments (deleted_at) where deleted_at is not null;

create table story_views (
  post_id uuid not null references posts on delete cascade,
  member_id uuid not null references members on delete cascade,
  created_at timestamptz not null,
  primary key (post_id, member_id)
);
create index on story_views (post_id, created_at desc, member_id desc);
create index on story_views (member_id);

-- What a former friend was shown stays reportable by them for a while.
create table ended_friendships (
  member_id uuid not null references members on delete cascade,
  friend_id uuid not null references members on delete cascade,
  ended_at timestamptz not null,
  primary key (member_id, friend_id)
);
create index on ended_friendships (friend_id);
create index on ended_friendships (ended_at);
