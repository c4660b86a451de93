import pg from 'pg';

// Tables are found in the catalogue, so a new one needs no change here.

export const quote = pg.escapeIdentifier;

const rowsOf = async (db, text) => (await db.query(text)).rows;

/** Our tables, with the columns that can be written. Unlogged ones hold nothing worth keeping. */
export const listTables = (db) =>
  rowsOf(
    db,
    `select relname as name, string_agg(quote_ident(attname), ', ' order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r' and relpersistence = 'p'
      and relname <> 'schema_version' and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`,
  );

export const listSequences = (db) =>
  rowsOf(
    db,
    `select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = 'public' and last_value is not null`,
  );

export const listForeignKeys = (db) =>
  rowsOf(
    db,
    `select conrelid::regclass::text as table, quote_ident(conname) as name, pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
