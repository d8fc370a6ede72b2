import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = fileURLToPath(
  new URL('../../server', import.meta.url)
);
const SERVER_BUNDLE = join(SERVER_DIRECTORY, 'dist/main.js');
const LISTENING_PATTERN = /"url":"(http:[^"]+)"/;
const POLL_INTERVAL_MS = 25;

export interface ServerProcess {
  url: string;
  pid: number;
  /** Returns stdout and stderr so far. */
  readLog(): Promise<string>;
  /** Resolves to the exit code, which is null if `signal` ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Does what `npm run build` does. */
export async function buildServer(): Promise<void> {
  await promisify(execFile)(process.execPath, ['build.mjs'], {
    cwd: SERVER_DIRECTORY,
  });
}

/**
 * Runs Node with only `environment`, by default on the built server, and waits
 * until it logs its URL. Rejects with the log if the process exits first.
 */
export async function startServerProcess(
  environment: NodeJS.ProcessEnv,
  nodeArguments: string[] = [SERVER_BUNDLE]
): Promise<ServerProcess> {
  // An empty working directory keeps the developer's .env out.
  const directory = await mkdtemp(join(tmpdir(), 'lunas-server-'));
  const logPath = join(directory, 'server.log');
  const logFile = await open(logPath, 'a');
  const child = spawn(process.execPath, nodeArguments, {
    cwd: directory,
    env: {
      PGPASSWORD: process.env.PGPASSWORD,
      HOME: process.env.HOME,
      ...environment,
    },
    stdio: ['ignore', logFile.fd, logFile.fd],
  });
  const exit = once(child, 'exit');
  await logFile.close();

  function readLog(): Promise<string> {
    return readFile(logPath, 'utf8');
  }

  async function stop(
    signal: NodeJS.Signals = 'SIGTERM'
  ): Promise<number | null> {
    child.kill(signal);
    await exit;
    await rm(directory, { recursive: true, force: true });
    return child.exitCode;
  }

  while (child.pid && child.exitCode === null && !child.signalCode) {
    const url = (await readLog()).match(LISTENING_PATTERN)?.[1];
    if (url) {
      return { url, pid: child.pid, readLog, stop };
    }
    await sleep(POLL_INTERVAL_MS);
  }
  const log = await readLog();
  throw new Error(`The server exited with code ${await stop()}:\n${log}`);
}
