import pg from 'pg';

const { builtins } = pg.types;

export const DEFAULT_PARSERS = new pg.TypeOverrides();
// Every bigint column holds an instant or a counter, both far below 2^53.
DEFAULT_PARSERS.setTypeParser(builtins.INT8, Number);
