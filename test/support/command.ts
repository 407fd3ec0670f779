import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

/** Runs an operator's command in a process of its own. */
export function startCommand(env: Record<string, string>, ...args: string[]) {
  return startScript('server/src/cli.ts', env, ...args);
}

export function startScript(
  path: string,
  env: Record<string, string>,
  ...args: string[]
) {
  const child = spawn(process.execPath, ['--import', 'tsx', path, ...args], {
    env: { ...process.env, ...env },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  child.stdout.setEncoding('utf8').on('data', text => (output += text));
  child.stderr.setEncoding('utf8').on('data', text => (output += text));
  const lines = () =>
    output
      .split('\n')
      .slice(0, -1)
      .filter(line => line.startsWith('{'))
      .map(line => JSON.parse(line));
  return {
    child,
    lines,
    ended: once(child, 'close').then(([code]) => ({
      code,
      output,
      last: lines().at(-1),
    })),
  };
}
