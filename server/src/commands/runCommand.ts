import { once } from 'node:events';
import { readConfig } from '../config.ts';
import { createContext, type Context } from '../context.ts';
import { assertMigrated } from '../db/migrate.ts';
import { createLogger, messageOf } from '../log.ts';

/** Aborts on the first SIGINT or SIGTERM. */
export function shutdownSignal(): AbortSignal {
  const shutdown = new AbortController();
  // Not "once": npm passes on a Ctrl-C that the terminal has already sent.
  for (const name of ['SIGINT', 'SIGTERM'])
    process.on(name, () => shutdown.abort());
  return shutdown.signal;
}

export async function untilAborted(signal: AbortSignal): Promise<void> {
  if (!signal.aborted) await once(signal, 'abort');
}

/** Checks the configuration and the database, then does a command's work. */
export async function runCommand(
  name: string,
  work: (context: Context) => Promise<{ failed: boolean } | void>,
): Promise<void> {
  let context: Context | undefined;
  try {
    context = createContext(readConfig(process.env));
    await context.db.pool.query('select').catch(cause => {
      throw new Error(`Cannot connect to DATABASE_URL: ${messageOf(cause)}`);
    });
    if (name !== 'migrate') await assertMigrated(context.db);
    if ((await work(context))?.failed) process.exitCode = 1;
  } catch (error) {
    createLogger('error').error(
      { causes: [messageOf(error)] },
      `${name} failed`,
    );
    process.exitCode = 1;
  } finally {
    await context?.db.close();
  }
}
