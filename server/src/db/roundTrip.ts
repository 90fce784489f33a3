import pg from 'pg';

/** The parts of a `pg` result that are kept. */
export type Outcome = Pick<pg.QueryResult, 'rows' | 'rowCount'>;

export interface Statement {
  query: pg.QueryConfig & { rowMode?: 'array' };
  values: unknown[];
  resolve(result: Outcome): void;
}

interface Column {
  name: string;
  parse(text: string): unknown;
}

const maxNamedStatements = 2_000;
const statementNames = new Map<string, string>();
/** The statements that each connection has prepared, with their columns. */
const preparedOn = new WeakMap<pg.Connection, Map<string, Column[]>>();

/** An empty name makes PostgreSQL parse the statement anew each time. */
function nameOf({ query: { text } }: Statement): string {
  if (!statementNames.has(text) && statementNames.size < maxNamedStatements) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text) ?? '';
}

/** Drizzle has already turned everything but a bare list into a scalar. */
function toParameter(value: unknown): string | null {
  if (Array.isArray(value)) {
    return `{${value.map(
      item => `"${String(item).replace(/["\\]/g, '\\$&')}"`,
    )}}`;
  }
  return value === null || value === undefined ? null : String(value);
}

/**
 * Statements that go out in one write and come back in one, as a `pg` Submittable.
 * `pg`'s own pipelining follows each with a Sync, which costs both sides a system
 * call and ends an implicit transaction. After a failure, the rest are skipped.
 */
export class RoundTrip implements pg.Submittable {
  private prepared = new Map<string, Column[]>();
  private answered = 0;
  private described?: Column[];
  private rows: (string | null)[][] = [];

  constructor(
    readonly statements: Statement[],
    readonly handleReadyForQuery: () => void,
    readonly handleError: (error: Error) => void,
  ) {}

  submit(connection: pg.Connection): void {
    this.prepared = preparedOn.get(connection) ?? this.prepared;
    preparedOn.set(connection, this.prepared);
    connection.stream.cork();
    for (const statement of this.statements) {
      const name = nameOf(statement);
      if (!name || !this.prepared.has(name)) {
        // An earlier try may have been parsed, and then failed.
        connection.close({ type: 'S', name }, true);
        connection.parse({ name, text: statement.query.text, types: [] }, true);
        connection.describe({ type: 'S', name }, true);
      }
      connection.bind(
        { statement: name, values: statement.values.map(toParameter) },
        true,
      );
      connection.execute(null, true);
    }
    connection.sync();
    connection.stream.uncork();
  }

  handleRowDescription({ fields }: { fields: pg.FieldDef[] }): void {
    const types = this.statements[this.answered]?.query.types ?? pg.types;
    this.described = fields.map(({ name, dataTypeID }) => ({
      name,
      parse: types.getTypeParser(dataTypeID),
    }));
  }

  handleDataRow({ fields }: { fields: (string | null)[] }): void {
    this.rows.push(fields);
  }

  /** The tag ends with the number of rows, as in `UPDATE 3`. */
  handleCommandComplete({ text: tag }: { text: string }): void {
    const statement = this.statements[this.answered++];
    if (!statement) {
      return;
    }
    const name = nameOf(statement);
    const columns = this.described ?? this.prepared.get(name) ?? [];
    const rows = this.rows.map(texts => {
      const values = texts.map((text, index) =>
        text === null ? null : columns[index]?.parse(text),
      );
      return statement.query.rowMode
        ? values
        : Object.fromEntries(
            columns.map((column, index) => [column.name, values[index]]),
          );
    });
    this.prepared.set(name, columns);
    this.described = undefined;
    this.rows = [];
    statement.resolve({ rows, rowCount: Number(/\d*$/.exec(tag)) });
  }
}
