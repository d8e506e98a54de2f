import { ROLES } from '#rules';
import { defineRoutine } from './define.js';

/** A shorter part is written again with the bytes that follow it, so tiny chunks do not make a row each. */
export const LEAST_PART_BYTES = 4096;

/** SQL that keeps the photo store's `ids` from being swept. It is too late for one that has been condemned. */
export const claimPhotos = (ids) => `
  declare
    claimed int;
  begin
    delete from unclaimed_photos u where u.id = any (${ids}) and not u.condemned;
    get diagnostics claimed = row_count;
    if claimed <> cardinality(${ids}) then raise serialization_failure; end if;
  end;`;

const UPLOAD = { record_id: 'uuid', n: 'int' };
const isOfUpload = (row) => `${row}.installation_id = record_id and ${row}.position = n`;

// An upload is its author's, whatever has become of the job, their company or their role.
const CALLERS_UPLOAD = `${isOfUpload('p')} and p.announced_bytes is not null
  and exists (select from installations i where i.id = record_id and i.installer_id = actor_uid())`;

/** How far the caller's upload has come. `tail` is its last part, if that is a short one. */
export const uploadState = defineRoutine({
  name: 'upload_state',
  takes: UPLOAD,
  returns: 'table (length int, "offset" int, turn int, "digestHash" bytea, "tailStart" int, tail bytea)',
  roles: ROLES,
  settings: 'stable',
  body: `
    begin
      return query select p.announced_bytes, p.received_bytes, p.turn, p.digest_hash, part.start, part.content
      from photos p left join lateral (
        select * from upload_parts u where ${isOfUpload('u')} and u.start > p.received_bytes - ${LEAST_PART_BYTES} limit 1
      ) part on true
      where ${CALLERS_UPLOAD};
    end`,
});

export const partsOfUpload = defineRoutine({
  name: 'parts_of_upload',
  takes: UPLOAD,
  returns: 'table (start int, content bytea)',
  roles: ROLES,
  settings: 'stable',
  body: `
    begin
      return query select u.start, u.content from upload_parts u
      where ${isOfUpload('u')} and exists (select from photos p where ${CALLERS_UPLOAD}) order by u.start;
    end`,
});

/** Replaces the upload's bytes from `part_start` on with `sealed`, or with nothing. No row means that another write came first. */
export const savePart = defineRoutine({
  name: 'save_part',
  takes: { ...UPLOAD, seen_turn: 'int', part_start: 'int', part_end: 'int', sealed: 'bytea' },
  returns: 'table (saved boolean)',
  roles: ROLES,
  body: `
    begin
      update photos p set received_bytes = part_end, turn = p.turn + 1
      where ${CALLERS_UPLOAD} and p.turn = seen_turn and p.content_id is null and part_end < p.announced_bytes;
      if not found then return; end if;
      delete from upload_parts u where ${isOfUpload('u')} and u.start >= part_start;
      insert into upload_parts select record_id, n, part_start, sealed where sealed is not null;
      return query select true;
    end`,
});

/** Gives a record the original that it awaited. Gives the meter concerned, and none if the original was there already. */
export const finishUpload = defineRoutine({
  name: 'finish_upload',
  takes: { ...UPLOAD, photo_id: 'uuid', photo_type: 'text', photo_hash: 'bytea' },
  returns: 'table (serial text, map_org_id uuid, holder uuid, author uuid)',
  roles: ROLES,
  body: `
    declare
      work installations;
    begin
      -- The meter is locked first, as in a review.
      perform from meters m join installations i on i.serial = m.serial
      where i.id = record_id and i.installer_id = actor_uid() for no key update of m;
      update photos p set content_id = photo_id, content_type = photo_type, content_hash = photo_hash,
        received_bytes = p.announced_bytes, turn = p.turn + 1
      where ${CALLERS_UPLOAD} and p.content_id is null;
      if not found then return; end if;
      ${claimPhotos('array[photo_id]')}
      delete from upload_parts u where ${isOfUpload('u')};

      -- Photos that have a digest were compared when this one was announced.
      update installations i set awaited_photos = array_remove(i.awaited_photos, n),
        flags = case when exists (select from photos p where p.content_hash = photo_hash and p.digest_hash is null)
          then array_append(array_remove(i.flags, 'photo_reused'), 'photo_reused') else i.flags end
      where i.id = record_id returning i.* into work;

      -- A new revision takes the news to the holder's phone.
      update meters m set revision = m.revision + 1
      where m.serial = work.serial and m.map_org_id = work.map_org_id returning m.installer_id into holder;
      return query select work.serial::text collate "default", work.map_org_id, holder, work.installer_id;
    end`,
});
