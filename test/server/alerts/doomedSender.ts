// A sender in a process of its own, killed as it sends a given statement.
import pg from 'pg';
import { readConfig } from '../../../server/src/config.ts';
import { createContext } from '../../../server/src/context.ts';
import { deliverPushes } from '../../../server/src/services/alerts/delivery.ts';

const [now, lastStatement] = process.argv.slice(2);
const { query } = pg.Client.prototype;
let statements = 0;

pg.Client.prototype.query = function (...parameters) {
  const result = query.apply(this, parameters);
  if (++statements === Number(lastStatement)) {
    process.kill(process.pid, 'SIGKILL');
  }
  return result;
};

const context = createContext(readConfig(process.env), {
  clock: () => new Date(now),
});
await deliverPushes(context);
await context.db.close();
