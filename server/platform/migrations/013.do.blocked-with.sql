-- Everyone whom a member has blocked or is blocked by, copied from `blocks`. Who may see whom is asked hundreds of
-- times for one page, and this lets the two members' rows answer it.
alter table members add column blocked_with uuid[] not null default '{}';

create function copy_blocks(member_ids uuid[]) returns void language sql as $$
  -- Locked first, so that the update sees what the last holder committed.
  select from members where id = any (member_ids) order by id for no key update;
  update members set blocked_with = array(
    select blocked_id from blocks where blocker_id = members.id
    union select blocker_id from blocks where blocked_id = members.id)
  where id = any (member_ids);
$$;

create function copy_changed_blocks() returns trigger language plpgsql as $$
begin
  perform copy_blocks(array(select unnest(array[blocker_id, blocked_id]) from changed));
  return null;
end $$;

create trigger copy_added after insert on blocks
  referencing new table as changed for each statement execute function copy_changed_blocks();
create trigger copy_removed after delete on blocks
  referencing old table as changed for each statement execute function copy_changed_blocks();

select copy_blocks(array(select unnest(array[blocker_id, blocked_id]) from blocks));
