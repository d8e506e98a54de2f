-- The bytes stay where they are, under a new name, so that none is copied. An embedded database on disk then moves
-- them to files when it starts.
alter table photos rename to photo_contents;
alter table photo_contents drop constraint photos_pkey, add id uuid;
drop index photos_content_hash_idx;
drop policy with_record on photo_contents;
update photo_contents set id = gen_random_uuid();

-- content_id and preview_id are ids in the photo store. The content_ columns are null until the original arrives.
create table photos (
  installation_id uuid,
  position int,
  content_id uuid,
  content_type text,
  content_hash bytea,
  -- Of the original's SHA-256, which a record announces. Photos from before this migration have none.
  digest_hash bytea,
  preview_id uuid,
  preview_type text,
  announced_bytes int,
  received_bytes int not null default 0,
  -- Counts the writes to an upload, so that only one of two at once can go on from the same state.
  turn int not null default 0
);
insert into photos (installation_id, position, content_id, content_type, content_hash)
select installation_id, position, id, content_type, content_hash from photo_contents;

alter table photo_contents
  drop installation_id, drop position, drop content_hash, drop content_type,
  add primary key (id),
  disable row level security;
revoke select on photo_contents from meter_staff, meter_map_user, meter_installer;

alter table photos
  add primary key (installation_id, position),
  add foreign key (installation_id) references installations,
  enable row level security;
create index on photos (content_hash);
create index on photos (digest_hash) where digest_hash is not null;
grant select on photos to meter_staff, meter_map_user, meter_installer;
create policy with_record on photos to meter_staff, meter_map_user, meter_installer
  using (exists (select from installations i where i.id = photos.installation_id));

-- What has arrived of an original that is not whole yet.
create table upload_parts (
  installation_id uuid,
  position int,
  start int,
  content bytea not null,
  primary key (installation_id, position, start)
);
alter table upload_parts alter content set storage external;

-- Ids in the photo store that no record names yet. Nothing else is ever swept from it.
create table unclaimed_photos (
  id uuid primary key,
  put_at timestamptz not null,
  condemned boolean not null default false
);
grant select, insert, delete on photo_contents, unclaimed_photos to meter_service;
grant update (condemned) on unclaimed_photos to meter_service;

alter table installations
  add awaited_photos int[] not null default '{}',
  add verified_without_originals boolean not null default false;
create index on installations (installer_id) where awaited_photos <> '{}';

analyze photos, photo_contents;
