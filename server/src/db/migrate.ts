import { REGIONS } from '@jipkkachi/core';
import { Op } from 'sequelize';
import { Umzug, type UmzugStorage } from 'umzug';
import type { Database } from './database.ts';
import * as deals from './migrations/001-deals.ts';
import * as devices from './migrations/002-devices.ts';
import * as facts from './migrations/003-facts.ts';
import { LOCKS } from './locks.ts';
import { selectOne, selectRows, type Queryable } from './sql.ts';

const MIGRATIONS = {
  '001-deals': deals,
  '002-devices': devices,
  '003-facts': facts,
};

// On the migration's own connection, so that a step and its entry commit as one.
const ledger: UmzugStorage<Queryable> = {
  async executed({ context }) {
    const { present } = await selectOne<{ present: boolean }>(
      context,
      `select to_regclass('migrations') is not null as present`,
    );
    if (!present) return [];
    const rows = await selectRows<{ name: string }>(
      context,
      'select name from migrations',
    );
    return rows.map(({ name }) => name);
  },
  async logMigration({ name, context }) {
    await context.query(
      'create table if not exists migrations (name text primary key)',
    );
    await context.query('insert into migrations values ($1)', [name]);
  },
  async unlogMigration({ name, context }) {
    await context.query('delete from migrations where name = $1', [name]);
  },
};

const migratorOn = (connection: Queryable): Umzug<Queryable> =>
  new Umzug({
    context: connection,
    storage: ledger,
    logger: undefined,
    migrations: Object.entries(MIGRATIONS).map(([name, { sql }]) => ({
      name,
      up: () => connection.query(sql),
    })),
  });

async function storeRegions({ models: { Region } }: Database): Promise<void> {
  await Region.bulkCreate(REGIONS, {
    updateOnDuplicate: ['name', 'shortName', 'nameEn', 'level', 'parentCode'],
  });
  await Region.destroy({
    where: { code: { [Op.notIn]: REGIONS.map(({ code }) => code) } },
  });
}

/** Returns the names of the migrations that it ran. */
export async function migrate(db: Database): Promise<string[]> {
  const applied = await db.transaction(async connection => {
    await connection.query('select pg_advisory_xact_lock($1)', [LOCKS.migrate]);
    return migratorOn(connection).up();
  });
  await storeRegions(db);
  return applied.map(({ name }) => name);
}

export async function assertMigrated(db: Database): Promise<void> {
  if ((await migratorOn(db.pool).pending()).length > 0) {
    throw new Error('The database is not up to date. Run `migrate` first.');
  }
}
