import { CamelCasePlugin, Kysely, PostgresDialect, RawNode, ValueNode } from 'kysely';
import type {
  OperationNode,
  PluginTransformQueryArgs,
  PostgresPoolClient,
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

const isPlainSql = (node: OperationNode): boolean =>
  ValueNode.is(node) || (RawNode.is(node) && node.parameters.every(isPlainSql));

/** SQL that is written out has no name to convert, and is spared the deep copy. */
class ColumnNames extends CamelCasePlugin {
  override transformQuery(query: PluginTransformQueryArgs): RootOperationNode {
    return isPlainSql(query.node) ? query.node : super.transformQuery(query);
  }
}

const plugins = [new ColumnNames()];

/** Kysely over leased connections, with each statement prepared once per connection. */
export function kyselyOver(lease: () => Promise<Lease>): Kysely<Tables> {
  const connect = async (): Promise<PostgresPoolClient> => {
    const client = await lease();
    const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
      client.query({ text, values, name: statementName(text, values.length) });
    return {
      // Kysely's type also has a form for cursors, which it uses only when given a cursor class.
      query: query as unknown as PostgresPoolClient['query'],
      release: (discard?: boolean) => client.release(discard),
    };
  };
  const pool = { connect, end: () => Promise.resolve(), options: {} };
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins });
}
