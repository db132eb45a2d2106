import { sql, type Compilable, type CompiledQuery, type Expression, type RawBuilder } from 'kysely';
import type { Db } from './database.ts';

/** A value, or the place for one in a statement that is compiled once. */
export type Given<Value> = Value | Expression<Value>;

export type Places<Input> = { [Name in keyof Input]: RawBuilder<Input[Name]> };

/** Stands among a compiled statement's parameters, and reads its value from each call's input. */
class Place {
  readonly name: string | symbol;

  constructor(name: string | symbol) {
    this.name = name;
  }
}

const places = new Proxy({}, { get: (_, name) => sql.val(new Place(name)) });

/**
 * For a statement on the path of every tap, where building it costs more than sending it.
 * `build` runs once, and is given a place for each field of the input rather than its value.
 */
export function compiledOnce<Input extends object, Row>(
  build: (db: Db, input: Places<Input>) => Compilable<Row> | RawBuilder<Row>,
): (db: Db, input: Input) => Promise<Row[]> {
  let compiled: CompiledQuery<Row> | undefined;
  return async (db, input) => {
    compiled ??= build(db, places as Places<Input>).compile(db);
    const parameters = compiled.parameters.map((parameter) =>
      parameter instanceof Place ? input[parameter.name as keyof Input] : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...compiled, parameters });
    return rows;
  };
}
