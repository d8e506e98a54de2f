import { OPEN_STATUSES, ROLES } from '#rules';
import { CALLER_SEES, defineRoutine, literal } from './define.js';

/** When the meter was last put on the caller's list, who may no longer be able to see it. Null if it never was. */
export const heldSince = defineRoutine({
  name: 'held_since',
  takes: { wanted: 'text' },
  returns: 'timestamptz',
  roles: ROLES,
  settings: 'stable',
  body: `
    begin
      return (
        select at from status_events
        where serial = wanted and installer_id = actor_uid() and by_uid <> installer_id
          and to_status = any (${literal(OPEN_STATUSES)})
        order by version desc limit 1
      );
    end`,
});

/** The last step that was taken on a meter while the caller held it. It names nobody, and gives no reason. */
export const lastStepWhileHeld = defineRoutine({
  name: 'last_step_while_held',
  takes: { wanted: 'text' },
  returns: 'table (correction text, "to" text, "isKept" boolean)',
  roles: ['installer'],
  settings: 'stable',
  body: `
    begin
      return query select e.correction::text, e.to_status::text, e.installer_id is not distinct from actor_uid()
      from status_events e where e.serial = wanted and e.previous_installer_id = actor_uid()
      order by e.version desc limit 1;
    end`,
});

/** The sealed manufacturer and reference of a meter that the caller can see. */
export const batchOrigin = defineRoutine({
  name: 'batch_origin',
  takes: { wanted: 'text' },
  returns: 'bytea',
  roles: ROLES,
  settings: 'stable',
  body: `
    begin
      return (select b.origin from meters m join batches b on b.id = m.batch_id where m.serial = wanted and ${CALLER_SEES});
    end`,
});

/** Evidence for a meter that the caller holds is compared across all companies, but only yes or no comes back. */
export const evidenceSeen = defineRoutine({
  name: 'evidence_seen',
  takes: { wanted: 'text', seal: 'bytea', contents: 'bytea[]', digests: 'bytea[]' },
  returns: 'table ("sealSeen" boolean, "photoSeen" boolean, "accountSeen" boolean)',
  roles: ['installer'],
  settings: 'stable',
  body: `
    begin
      return query select
        exists (select from installations i where i.seal_hash = seal and i.serial <> wanted),
        exists (select from photos p where p.content_hash = any (contents))
          or exists (select from photos p where p.digest_hash = any (digests) and p.digest_hash is not null),
        exists (select from jobs o where o.account_hash = j.account_hash and o.id <> j.id and o.cancelled_at is null)
      from meters m join jobs j on j.id = m.job_id where m.serial = wanted and ${CALLER_SEES};
    end`,
});

/**
 * The sealed person whose van a reassigned meter was last known to be in: whoever last worked on it, or else took it
 * from Stock. Null once that is its holder, or if they left it on a wall. A start that was undone proves nothing.
 */
export const carrierOf = defineRoutine({
  name: 'carrier_of',
  takes: { wanted: 'text' },
  returns: 'bytea',
  roles: ROLES,
  settings: 'stable',
  body: `
    begin
      return (
        select coalesce(
          (select person from users where uid = had.installer_id and org_id = m.map_org_id),
          (select person from former_members where uid = had.installer_id and org_id = m.map_org_id)
        )
        from meters m, lateral (
          select e.installer_id, e.to_status from status_events e
          where e.serial = wanted and (e.previous_installer_id is null or e.by_uid = e.installer_id and not exists (
            select from status_events undo
            where undo.serial = wanted and undo.version in (e.version, e.version + 1) and undo.correction = 'undo_start'
          ))
          order by e.version desc limit 1
        ) had
        where m.serial = wanted and m.status = 'assigned' and ${CALLER_SEES}
          and had.installer_id <> m.installer_id and had.to_status <> 'installed'
      );
    end`,
});
