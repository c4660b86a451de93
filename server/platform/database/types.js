import pg from 'pg';

const { INT8, NUMERIC, DATE } = pg.types.builtins;

export const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
// A calendar date has no time zone, and a `Date` would give it one.
types.setTypeParser(DATE, String);
