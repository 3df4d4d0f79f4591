import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

export interface ServerBundle {
  directory: string;
  remove: () => void;
}

export interface ServerProcess {
  url: string;
  /** Sends `signal`, and resolves with the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
  /** Resolves once the server has logged that it is stopping. */
  stopping: Promise<unknown>;
}

/** Builds the server into a temporary directory, outside the checkout and its node_modules. */
export function buildServerBundle(webDirectory: string): ServerBundle {
  const directory = mkdtempSync(join(tmpdir(), 'server-bundle-'));
  execFileSync(process.execPath, [
    '--import=tsx',
    'scripts/build-server.ts',
    `--web-directory=${webDirectory}`,
    `--output-directory=${directory}`,
  ]);
  return { directory, remove: () => rmSync(directory, { recursive: true }) };
}

/** Rejects with the server's last log message if it exits before it listens. */
export async function startServerProcess(
  { directory }: ServerBundle,
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const server = spawn(process.execPath, ['server.cjs'], {
    cwd: directory,
    env: { NODE_ENV: 'production', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const log = createInterface({ input: server.stdout });
  const closing = once(server, 'close');
  const waitForLogLine = (pattern: RegExp): Promise<string> =>
    new Promise((resolve) => log.on('line', (line) => pattern.test(line) && resolve(line)));

  const line = await Promise.race([
    waitForLogLine(/Server (started|failed)/),
    closing.then(() => '{}'),
  ]);
  const { url, msg } = JSON.parse(line) as { url?: string; msg?: string };
  if (!url) throw new Error(msg ?? 'The server exited without a log message');
  return {
    url,
    stopping: waitForLogLine(/Server stopping/),
    stop: async (signal = 'SIGTERM') => {
      server.kill(signal);
      await closing;
      return server.exitCode;
    },
  };
}
