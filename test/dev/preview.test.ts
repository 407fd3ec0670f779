import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';

test.each([
  [['--port', '70000'], {}, 'Expected a port'],
  [[], { API_URL: 'localhost:3000' }, 'Expected an address'],
])('the preview refuses %j %j', (args, env, message) => {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/previewOnly.ts', ...args],
    { env: { ...process.env, ...env }, encoding: 'utf8', timeout: 50_000 },
  );
  expect(stderr).toContain(message);
  expect(status).toBe(1);
});
