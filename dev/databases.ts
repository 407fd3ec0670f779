import { userInfo } from 'node:os';
import pg from 'pg';
import { messageOf } from '../server/src/log.ts';

/** The server for development, tests and benchmarks. */
const SERVER_URL =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432`;

const NO_SUCH_DATABASE = '3D000';

export const databaseNameOf = (url: string): string =>
  decodeURIComponent(new URL(url).pathname.slice(1));

/** Another database on the development server. */
export function siblingUrl(name: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

async function run(url: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const quotedNameOf = (url: string): string =>
  pg.escapeIdentifier(databaseNameOf(url));

/** Creates the database if it is missing, as a copy of another if given. */
export async function ensureDatabase(
  url: string,
  templateUrl?: string,
): Promise<void> {
  const template = templateUrl
    ? `${quotedNameOf(templateUrl)} strategy file_copy`
    : `template0 encoding 'UTF8'`;
  try {
    await run(url, 'select').catch(error => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return run(
        siblingUrl('postgres'),
        `create database ${quotedNameOf(url)} template ${template}`,
      );
    });
  } catch (cause) {
    throw new Error(
      `Cannot use PostgreSQL (${messageOf(cause)}): start it, or set DATABASE_URL to postgres://user:password@host:5432/jipkkachi for a user who may create databases.`,
      { cause },
    );
  }
}

export const dropDatabase = (url: string): Promise<void> =>
  run(
    siblingUrl('postgres'),
    `drop database if exists ${quotedNameOf(url)} with (force)`,
  );
