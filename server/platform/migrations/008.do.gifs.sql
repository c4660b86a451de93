create table gifs (
  id text primary key,
  title text not null,
  keywords text not null default '',
  width integer not null,
  height integer not null,
  -- Null for those that ship with the server; a moderator's is an upload.
  media_id uuid unique references media on delete cascade,
  -- A retired GIF leaves the search, and stays in the messages that hold it.
  retired boolean not null default false,
  position integer not null default 0
);
