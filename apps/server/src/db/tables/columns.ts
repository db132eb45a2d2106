import type { ColumnType, Generated } from 'kysely';

/** Read as ISO 8601 text, the form in which the contract carries it. */
export type Instant = ColumnType<string, Date | string, Date | string>;
export type DefaultInstant = ColumnType<string, Date | string | undefined, Date | string>;

/** Read parsed, written as `JSON.stringify` gives it. */
export type Json<Value> = ColumnType<Value, string, string>;

export interface AcademyOwned {
  /** Inside `withAcademy` it fills itself in. */
  academyId: Generated<string>;
}
