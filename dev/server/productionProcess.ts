import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import getPort from 'get-port';
import packageJson from '../../package.json' with { type: 'json' };

const [, ...START_ARGUMENTS] = packageJson.scripts.start.split(' ');

export interface ServerProcess {
  url: string;
  process: ChildProcess;
  /** Sends `signal` and resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the output of `npm run build` as `npm start` does, on a free loopback port, for tests and benchmarks. */
export async function startProductionServer(
  environment: { DATABASE_URL: string; SMTP_URL: string } & NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const port = environment.PORT ?? String(await getPort({ host: '127.0.0.1' }));
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, START_ARGUMENTS, {
    cwd: new URL('../..', import.meta.url),
    env: {
      PORT: port,
      PUBLIC_URL: url,
      MAIL_FROM: 'Mesura <hello@mesura.test>',
      PGPASSWORD: process.env.PGPASSWORD,
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => line.includes('Server listening') && resolve());
    exit.then(([exitCode]) => reject(new Error(`The production server exited with code ${exitCode}`)));
  });

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }
  return { url, process: child, stop };
}
