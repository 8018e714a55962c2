import type { ColumnType } from 'kysely';

/** A `timestamptz(3)`: read as ISO text, written as that or a Date. */
export type Instant = ColumnType<string, Date | string, Date | string>;

/** A `jsonb`: read as the value, written as `JSON.stringify` of it. */
export type Json<T> = ColumnType<T, string, string>;
