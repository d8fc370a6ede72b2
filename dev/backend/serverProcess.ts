import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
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

/** Returns the arguments that `npm start` passes to Node, with an absolute path. */
function listStartArguments(): string[] {
  const manifest = readFileSync(join(ROOT_DIRECTORY, 'package.json'), 'utf8');
  const command: string = JSON.parse(manifest).scripts.start;
  return command
    .split(' ')
    .slice(1)
    .map((word) => (word.startsWith('-') ? word : join(ROOT_DIRECTORY, word)));
}

/** Does what `npm run build` does. */
export async function buildServer(): Promise<void> {
  await promisify(execFile)(process.execPath, ['build.mjs'], {
    cwd: join(ROOT_DIRECTORY, 'server'),
  });
}

/**
 * Runs Node with only `environment`, by default as `npm start` does, and waits
 * until it logs its URL. Rejects with the log if the process exits first.
 */
export async function startServerProcess(
  environment: NodeJS.ProcessEnv,
  nodeArguments: string[] = listStartArguments()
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
