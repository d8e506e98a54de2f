const IN_SCHEMA = `relnamespace = 'public'::regnamespace`;

// The record of migrations is left out: a restore makes it by running them.
const TABLES = `
  select oid::regclass::text as name, array(
    select quote_ident(attname) from pg_attribute
    where attrelid = c.oid and attnum > 0 and not attisdropped and attgenerated = '' order by attnum
  ) as columns
  from pg_class c where ${IN_SCHEMA} and relkind = 'r' and relname <> 'migrations' order by 1`;

const SEQUENCES = `
  select quote_ident(sequencename) as name, last_value::text as value from pg_sequences
  where schemaname = 'public' and last_value is not null and sequencename <> 'migrations_id_seq' order by 1`;

const FOREIGN_KEYS = `
  select conrelid::regclass::text as "table", quote_ident(conname) as name, pg_get_constraintdef(oid) as definition
  from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`;

// Every name comes back quoted for use in SQL.
const list = (text) => async (client) => (await client.query(text)).rows;
export const tablesOf = list(TABLES);
export const sequencesOf = list(SEQUENCES);
export const foreignKeysOf = list(FOREIGN_KEYS);
