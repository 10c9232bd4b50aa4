import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const running = new Set<ChildProcess>();
let stopping = false;

export async function stopAll(exitCode: number) {
  if (stopping) return;
  stopping = true;
  await Promise.all([...running].map((child) => child.kill() && once(child, 'exit')));
  process.exit(exitCode);
}

interface Command {
  /** A package's command-line entry, such as `tsx/cli`. */
  program: string;
  args: string[];
  env: Record<string, string>;
  hiddenLines?: RegExp[];
}

/** Runs a command in dev/. When one ends, all do. */
export function run({ program, args, env, hiddenLines = [] }: Command) {
  const child = spawn(process.execPath, [fileURLToPath(import.meta.resolve(program)), ...args], {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  running.add(child);
  createInterface(child.stdout).on('line', (line) => {
    if (line.trim() && !hiddenLines.some((hidden) => hidden.test(line))) console.log(line);
  });
  child.once('exit', (code) => {
    running.delete(child);
    void stopAll(code ?? 1);
  });
}
