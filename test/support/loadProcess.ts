// A load of a few districts in a process that a test can kill.
import { kstInstant } from '@jipkkachi/core';
import { readConfig } from '../../server/src/config.ts';
import { createContext } from '../../server/src/context.ts';
import { load } from '../../server/src/services/loads/load.ts';

const [day, ...districts] = process.argv.slice(2);
const context = createContext(readConfig(process.env), {
  clock: () => kstInstant(day, '07:00'),
});
await load(context, { districts });
await context.db.close();
