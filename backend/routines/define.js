import sql, { join, raw } from 'sql-template-tag';

/** A value from the rules, as SQL. Never for what a user has typed. */
export function literal(value) {
  if (Array.isArray(value)) return `'{${value}}'`;
  return typeof value === 'string' ? `'${value}'` : String(value);
}

export const databaseRoles = (roles) => roles.map((role) => `meter_${role}`);

export const columnsOf = (shape) =>
  Object.entries(shape)
    .map(([name, type]) => `${name} ${type}`)
    .join(', ');

/** `values`, provided that they name nothing which `shape` does not declare. */
export function inShape(shape, values) {
  for (const name in values) if (!(name in shape)) throw new Error(`“${name}” is not declared.`);
  return values;
}

/** SQL for whether the caller may see the meter `m`. Inside a routine no policy applies. */
export const CALLER_SEES = `case current_setting('role') when 'meter_staff' then true
  when 'meter_map_user' then m.map_org_id = actor_org() else m.map_org_id = actor_org() and m.installer_id = actor_uid() end`;

const AS_OWNER = 'language plpgsql security definer set search_path = public, pg_temp';

/**
 * A database function that does what its caller's own policies do not allow, so its `body` must check the caller.
 * `takes` declares its arguments by name and type. Gives its `definition`, and `call(arguments)` for use in a query.
 */
export function defineRoutine({ name, takes, returns, roles, settings = '', body }) {
  const names = Object.keys(takes);
  return {
    definition: `
      drop function if exists ${name};
      create function ${name}(${columnsOf(takes)}) returns ${returns} ${AS_OWNER} ${settings} as $$ ${body} $$;
      revoke execute on function ${name} from public;
      ${roles.length ? `grant execute on function ${name} to ${databaseRoles(roles)};` : ''}`,
    call(values) {
      inShape(takes, values);
      return sql`${raw(name)}(${join(names.map((one) => values[one] ?? null))})`;
    },
  };
}

/** Nobody may execute it, or they could hang it on a temporary table of their own. */
export const defineTrigger = (name, body) => ({
  definition: `
    create or replace function ${name}() returns trigger ${AS_OWNER} as $$ ${body} $$;
    revoke execute on function ${name} from public;`,
});
