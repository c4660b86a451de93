-- The console lists a common name's members newest first without sorting them all.
create index on members (created_at, id);

-- The few whose verification cannot be judged, so that counting that queue does not read everyone in it.
create index on members (id) where approved_photo_id is null or status = 'deleted';
