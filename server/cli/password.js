import { text } from 'node:stream/consumers';
import { read } from 'read';

/** Never an argument, which would stay in the shell's history. */
export async function askPassword() {
  if (process.stdin.isTTY)
    return read({ prompt: 'Password:', silent: true, output: process.stderr });
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}
