-- One database role for each app role, so that each policy is a single indexable condition.
-- meter_idle holds a connection between requests and can read nothing. meter_service runs sign-in and
-- housekeeping, and can read no meter.
do $$
declare
  name text;
begin
  foreach name in array '{meter_idle,meter_service,meter_staff,meter_map_user,meter_installer}'::text[] loop
    -- Roles belong to the cluster, so another database may have made them, or be making them now.
    begin
      execute format('create role %I nologin', name);
    exception when duplicate_object or unique_violation then null;
    end;
    begin
      execute format('grant %I to %I', name, current_user);
    exception when unique_violation then null;
    end;
  end loop;
  -- For the same reason, the owner of another database must not be able to connect to this one.
  execute format('revoke connect on database %I from public', current_database());
end $$;

-- A transaction-local setting reverts to '', not to null.
create function actor_uid() returns uuid language sql stable
return nullif(current_setting('app.uid', true), '')::uuid;

create function actor_org() returns uuid language sql stable
return nullif(current_setting('app.org', true), '')::uuid;

-- Sets the identity for this transaction, and refuses one that was disabled or changed a moment ago.
-- Gives the database role to take on.
create function identify(who uuid, claimed_role text) returns text
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  org uuid;
begin
  if who is not null or claimed_role is distinct from 'service' then
    select u.org_id into org from users u join organisations o on o.id = u.org_id
    where u.uid = who and u.role = claimed_role and u.status = 'active' and o.active;
    if not found then
      raise 'the account is not active in that role' using errcode = 'MT401';
    end if;
  end if;
  perform set_config('app.uid', coalesce(who::text, ''), true), set_config('app.org', coalesce(org::text, ''), true);
  return case when who is null then 'meter_service' else 'meter_' || claimed_role end;
end $$;

do $$
declare
  name text;
begin
  foreach name in array '{organisations,users,batches,meters,status_events,installations,photos,refused_records,
    notifications,idempotency_keys,phones,connected_phones,meter_counts,open_job_counts,work_tallies}'::text[] loop
    execute format('alter table %I enable row level security', name);
    execute format('grant select on %I to meter_staff, meter_map_user, meter_installer', name);
  end loop;

  foreach name in array '{organisations,users,batches,meters,status_events,installations,refused_records,phones,
    meter_counts,open_job_counts,work_tallies}'::text[] loop
    execute format('create policy staff on %I to meter_staff using (true)', name);
  end loop;

  foreach name in array '{meters,status_events,installations,refused_records,meter_counts,open_job_counts,
    work_tallies}'::text[] loop
    execute format('create policy company on %I to meter_map_user using (map_org_id = (select actor_org()))', name);
  end loop;

  foreach name in array '{organisations,users,phones,connected_phones}'::text[] loop
    execute format('create policy service on %I to meter_service using (true)', name);
  end loop;
end $$;

create policy own on organisations to meter_map_user, meter_installer using (id = (select actor_org()));
create policy company on users to meter_map_user using (org_id = (select actor_org()));
create policy own on users to meter_installer using (uid = (select actor_uid()));
create policy installers_only on users as restrictive for insert to meter_map_user with check (role = 'installer');
create policy company on phones to meter_map_user using (org_id = (select actor_org()));
create policy own on phones to meter_installer using (uid = (select actor_uid()));
create policy overseers on connected_phones to meter_staff, meter_map_user
  using (exists (select from users u where u.uid = connected_phones.uid));

create policy holder on meters to meter_installer using (installer_id = (select actor_uid()));
create policy holder on meter_counts to meter_installer using (installer_id = (select actor_uid()));
create policy holder on status_events to meter_installer
  using (exists (select from meters m where m.serial = status_events.serial));
create policy holder on installations to meter_installer
  using (exists (select from meters m where m.serial = installations.serial));
create policy with_record on photos to meter_staff, meter_map_user, meter_installer
  using (exists (select from installations i where i.id = photos.installation_id));

create policy own on notifications to meter_staff, meter_map_user, meter_installer using (to_uid = (select actor_uid()));
create policy own on idempotency_keys to meter_staff, meter_map_user, meter_installer using (uid = (select actor_uid()));
create policy service on idempotency_keys to meter_service using (true);

-- No role may update a meter's status: only apply_changes() does.
grant insert on organisations, users, batches to meter_staff;
grant insert (serial, batch_id, model, updated_at) on meters to meter_staff;
grant update (name, active) on organisations to meter_staff;
grant update (role, status) on users to meter_staff;
grant insert on users to meter_map_user;
grant update (invited_at) on users to meter_staff, meter_map_user;
grant update (customer, planned_date, updated_at, revision) on meters to meter_map_user;
grant update (checked_at) on refused_records to meter_staff, meter_map_user;
grant update (delivered_at) on meters to meter_installer;
grant insert, update on phones to meter_installer;
grant update (person, notify_enabled, push_token, push_token_hash, read_up_to) on users
  to meter_staff, meter_map_user, meter_installer;
grant update (read) on notifications to meter_staff, meter_map_user, meter_installer;

grant select, insert, update on organisations, users, phones to meter_service;
grant select, insert, update, delete on sign_in_codes, sessions, server_processes, connected_phones to meter_service;
grant select (created_at), delete on idempotency_keys to meter_service;
