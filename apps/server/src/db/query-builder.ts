import { getOrAdd } from '@pickup/core/get-or-add';
import { CamelCasePlugin, Kysely, PostgresDialect, PostgresQueryCompiler } from 'kysely';
import type {
  PluginTransformQueryArgs,
  PostgresPoolClient,
  QueryCompiler,
  RootOperationNode,
} from 'kysely';
import type pg from 'pg';
import type { Lease } from './pool.ts';
import type { Tables } from './tables.ts';

// Bounded, since each connection keeps a plan for every name it has seen.
const MAX_PREPARED_STATEMENTS = 500;
const MAX_PREPARED_PARAMETERS = 64;
const statementNames = new Map<string, string>();

function statementName(text: string, parameters: number): string | undefined {
  const worthPreparing = parameters > 0 && parameters <= MAX_PREPARED_PARAMETERS;
  if (
    worthPreparing &&
    !statementNames.has(text) &&
    statementNames.size < MAX_PREPARED_STATEMENTS
  ) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** It converts answers alone. To convert a query it would copy it whole, so `Compiler` does that. */
class ColumnNames extends CamelCasePlugin {
  override transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }

  inSql(name: string): string {
    return this.snakeCase(name);
  }
}

const columnNames = new ColumnNames();

class Compiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(name: string): string {
    return super.sanitizeIdentifier(columnNames.inSql(name));
  }
}

// Each transaction has a Kysely of its own, and a compiler is the dearest part of one to make.
const compiler = new Compiler();

class Dialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return compiler;
  }
}

function clientOver({ query, release }: Lease): PostgresPoolClient {
  const prepared = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
    query({ text, values, name: statementName(text, values.length) });
  // Kysely's type also has a form for cursors, which it uses only when given a cursor class.
  return { query: prepared as unknown as PostgresPoolClient['query'], release };
}

/** Kysely over leased connections, with each statement prepared once per connection. */
export function kyselyOver(lease: () => Promise<Lease>): Kysely<Tables> {
  // Kysely sets up each client that it has not seen before.
  const clients = new WeakMap<Lease, PostgresPoolClient>();
  const connect = async (): Promise<PostgresPoolClient> => {
    const leased = await lease();
    return getOrAdd(clients, leased, () => clientOver(leased));
  };
  const pool = { connect, end: () => Promise.resolve(), options: {} };
  return new Kysely<Tables>({ dialect: new Dialect({ pool }), plugins: [columnNames] });
}
