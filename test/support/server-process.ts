import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const FROM_SOURCE = ['--import', 'tsx', 'server/src/main.ts'];

/** The production entry point as a process of its own, which a test can kill. */
export async function spawnServer(
  environment: Record<string, string>,
  nodeArguments = FROM_SOURCE,
) {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...environment, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const log: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      log.push(line);
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    child.once('exit', () => reject(new Error(`The server ended early:\n${log.join('\n')}`)));
  });

  /** Answers with the exit code. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }
  return { url, pid: child.pid, log, stop };
}
