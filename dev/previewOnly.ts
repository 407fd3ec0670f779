import { Command, InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';
import { startPreview } from './preview/startPreview.ts';

const checked =
  <Value>(schema: z.ZodType<Value>, expected: string) =>
  (text: string): Value => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(expected);
    return result.data;
  };

const command = new Command('npm run preview --')
  .description('Shows the app in a browser, against an API that is running.')
  .addOption(
    new Option('--api <url>', "the API's address")
      .env('API_URL')
      .default('http://127.0.0.1:3000')
      .argParser(
        checked(
          z.url({ protocol: /^https?$/ }),
          'Expected an address such as http://127.0.0.1:3000.',
        ),
      ),
  )
  .option(
    '--port <number>',
    "the preview's port (default: the first free one from 5173)",
    checked(
      z.coerce.number().int().min(0).max(65_535),
      'Expected a port up to 65535.',
    ),
  )
  .parse();

const { api, port } = command.opts<{ api: string; port?: number }>();

try {
  const { url } = await startPreview({ apiUrl: api, port });
  console.log(`Preview of ${api} at ${url} (Ctrl-C stops it)`);
} catch (error) {
  command.error(`error: ${(error as Error).message}`);
}
