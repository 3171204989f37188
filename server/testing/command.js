import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

export const MAIN = fileURLToPath(new URL('../cli/main.js', import.meta.url));

// A test that fails may never come to stop its server.
const running = new Set();
process.on('exit', () => running.forEach((child) => child.kill('SIGKILL')));

/** Starts `packaging-tracker` with only these settings. `launcher` can wrap or replace it. */
export function spawnCommand(args, { env, cwd, launcher = [process.execPath, MAIN] } = {}) {
  const child = spawn(launcher[0], [...launcher.slice(1), ...args], {
    cwd,
    env: { PATH: process.env.PATH, ...env },
  });
  running.add(child);
  return child.on('exit', () => running.delete(child));
}

/** Runs a command to its end: `{ code, stdout, stderr }`, and `json` if it was asked for. */
export async function runCommand(args, { input = '', ...options } = {}) {
  const child = spawnCommand(args, options);
  child.stdin.on('error', () => {}).end(input);
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return {
    code,
    stdout,
    stderr,
    json: code === 0 && args.includes('--json') ? JSON.parse(stdout) : null,
  };
}

/** A server in a process of its own, as `{ url, child, output(), stop(signal) }`. */
export async function spawnServer({ args = ['serve'], port = 0, ...options }) {
  const child = spawnCommand([...args, '--port', String(port)], options);
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on(
      'line',
      (line) => line.startsWith('Listening on ') && resolve(line.slice(13)),
    );
    child.on('close', () => reject(new Error(`The server did not start:\n${output}`)));
  });
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }
  return { url, child, output: () => output, stop };
}
