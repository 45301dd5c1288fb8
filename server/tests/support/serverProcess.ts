import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Forks a script that reports its loopback port over IPC once it listens. */
export async function startListeningProcess(entryUrl: URL, environment: NodeJS.ProcessEnv = {}) {
  const child = fork(entryUrl, {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, NODE_ENV: 'production', PORT: '0', ...environment },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exit = once(child, 'exit');
  const [{ port }] = await Promise.race([
    once(child, 'message'),
    exit.then(([exitCode]) => Promise.reject(new Error(`${entryUrl} exited with ${exitCode}`))),
  ]);
  return {
    child,
    port: port as number,
    url: `http://127.0.0.1:${port}`,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exit;
    },
  };
}

/** Starts the API in a process of its own, with production middleware, logging and jobs. */
export async function startServerProcess(databaseUrl: string, mediaDirectory: string, port = 0) {
  const server = await startListeningProcess(new URL('./serverProcessEntry.ts', import.meta.url), {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    PORT: String(port),
  });
  return {
    ...server,
    async getPeakMemoryMegabytes(): Promise<number> {
      server.child.send('reportMemory');
      const [{ peakMemoryKilobytes }] = await once(server.child, 'message');
      return peakMemoryKilobytes / 1024;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
