-- A session is one sign-in on one device. An ended one stays until it expires, so that a refresh can say why.
alter table sessions
  add id uuid not null unique default gen_random_uuid(),
  add ended boolean not null default false,
  add push_token bytea,
  add push_token_hash bytea unique;

update sessions s set ended = true from users u join organisations o on o.id = u.org_id
where u.uid = s.uid and not (u.status = 'active' and o.active);
update sessions s set push_token = u.push_token, push_token_hash = u.push_token_hash from users u
where u.uid = s.uid and s.id = (select id from sessions where uid = u.uid and not ended order by expires_at desc limit 1);

alter table users
  drop push_token,
  drop push_token_hash,
  add invite_mail text check (invite_mail in ('sent', 'failed', 'refused'));

-- The set-up link works until somebody has signed in. That includes a server that a mistyped address has locked.
update users set activated_at = null
where (select count(*) from users) = 1 and (select count(*) from organisations) = 1
  and not exists (select from sessions) and not exists (select from batches);

-- Mailed codes and wrong guesses, by e-mail address and by the network they came from.
create table sign_in_tries (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('code', 'guess')),
  email_hash bytea not null,
  network_hash bytea not null,
  at timestamptz not null
);
create index on sign_in_tries (email_hash, at);
create index on sign_in_tries (network_hash, at);
grant select, insert, delete on sign_in_tries to meter_service;

truncate sign_in_codes;
alter table sign_in_codes add long_code_hash bytea not null;

-- People who left a company, or stopped installing for it, as it knew them. Their work stays with it.
create table former_members (
  uid uuid references users on delete cascade,
  org_id uuid references organisations,
  was_installer boolean not null,
  person bytea not null,
  left_at timestamptz not null,
  primary key (uid, org_id)
);
insert into former_members
select uid, org_id, true, person, now() from users u
where role = 'map_user' and exists (select from meter_counts where installer_id = u.uid);

alter table former_members enable row level security;
create policy staff on former_members to meter_staff using (true);
create policy company on former_members to meter_map_user using (org_id = (select actor_org()));
grant select on former_members to meter_staff, meter_map_user, meter_installer;
grant insert, update on former_members to meter_staff;

alter policy holder on meters using (installer_id = (select actor_uid()) and map_org_id = (select actor_org()));
alter policy holder on meter_counts using (installer_id = (select actor_uid()) and map_org_id = (select actor_org()));

create policy unused_only on users as restrictive for delete to meter_staff, meter_map_user using (status = 'invited');
create policy installers_alone on users as restrictive for delete to meter_map_user using (role = 'installer');
create policy service on notifications to meter_service using (true);
grant delete on users to meter_staff, meter_map_user, meter_service;
grant select (to_uid), delete on notifications to meter_service;
grant select (uid, key), insert, update (result) on idempotency_keys to meter_service;

-- Functions that follow the rules are installed from backend/routines at each start.
drop function apply_changes, once_held, note_refused_record, evidence_seen;
