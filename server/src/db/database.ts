import pg from 'pg';
import { Sequelize } from 'sequelize';
import type { Logger } from '../log.ts';
import { defineModels, type Models } from './models/index.ts';
import { inTransaction } from './sql.ts';

export interface Database {
  /** For ordinary reads and writes. */
  sequelize: Sequelize;
  models: Models;
  /** For set-based SQL. Dates come as strings; bigint and numeric as numbers. */
  pool: pg.Pool;
  transaction<Result>(
    work: (connection: pg.PoolClient) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

const CONNECT_TIMEOUT_MS = 10_000;
// Compiling a query costs more than any of ours takes to run.
const SESSION_OPTIONS = '-c jit=off -c datestyle=iso';

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function openDatabase(url: string, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    options: SESSION_OPTIONS,
    types,
  });
  // An unheard connection error would end the process. Each connection logs
  // its own, whether idle or lent, so the pool's repeat of it is dropped.
  pool.on('error', () => undefined);
  pool.on('connect', connection =>
    connection.on('error', err =>
      log.warn({ err }, 'database connection lost'),
    ),
  );

  const sequelize = new Sequelize(url, {
    dialectModule: pg,
    logging: false,
    pool: { acquire: CONNECT_TIMEOUT_MS },
    define: { underscored: true, timestamps: false },
  });

  return {
    sequelize,
    models: defineModels(sequelize),
    pool,
    async transaction(work) {
      const connection = await pool.connect();
      try {
        return await inTransaction(connection, () => work(connection));
      } finally {
        connection.release();
      }
    },
    async close() {
      await Promise.all([pool.end(), sequelize.close()]);
    },
  };
}
