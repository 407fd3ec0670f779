import type pg from 'pg';

/** The pool, or the one connection of a transaction. */
export type Queryable = Pick<pg.ClientBase, 'query'>;

export async function selectRows<Row extends pg.QueryResultRow>(
  db: Queryable,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  return (await db.query<Row>(text, values)).rows;
}

/** For a statement that always gives one row, such as an aggregate. */
export async function selectOne<Row extends pg.QueryResultRow>(
  db: Queryable,
  text: string,
  values: unknown[] = [],
): Promise<Row> {
  const [row] = await selectRows<Row>(db, text, values);
  if (!row) throw new Error('The query gave no row');
  return row;
}

export async function inTransaction<Result>(
  connection: pg.ClientBase,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.query('begin');
  try {
    const result = await work();
    await connection.query('commit');
    return result;
  } catch (error) {
    // A dropped connection has rolled back already; its error is the news.
    await connection.query('rollback').catch(() => undefined);
    throw error;
  }
}
