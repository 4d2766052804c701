import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../server', import.meta.url));
const READY_PATTERN = /Server listening at (http:\/\/[\d.:]+)|Worker connected/;
const INFO_LINE_PREFIX = '{"level":30';
const MAX_START_ATTEMPTS = 5;

/** Production settings. No credential is inherited, so no process can reach an outside service. */
export function buildEnvironment({ databaseUrl, mediaDirectory }) {
  const inherited = Object.entries(process.env).filter(([name]) =>
    /^(PATH|HOME|TMPDIR|PG\w+)$/.test(name),
  );
  return {
    ...Object.fromEntries(inherited),
    NODE_ENV: 'production',
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '6',
    MEDIA_DIRECTORY: mediaDirectory,
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    SIGNING_SECRET: 'test-only-signing-secret-for-loopback',
    OPERATOR_NAME: 'Test Operator',
    OPERATOR_ADDRESS: 'Test address',
    OPERATOR_EMAIL: 'contact@example.org',
  };
}

/** Runs the operator command `serve` or `worker`, and restarts it as a process manager would. */
export function startManagedProcess(commandName, env, logStream) {
  let child;
  let startAttemptCount = 0;
  let isStopped = false;

  const managed = {
    /** Undefined while the process is not ready, and for a worker. */
    url: undefined,
    /** Exits of a ready process that no signal of ours caused. */
    crashCount: 0,
    ready: launchProcess(),
    async kill() {
      child.kill('SIGKILL');
      await once(child, 'exit');
    },
    async stop() {
      isStopped = true;
      if (child.kill('SIGTERM')) await once(child, 'exit');
    },
  };

  function launchProcess() {
    const args = ['--import', 'tsx', `src/commands/${commandName}.ts`];
    child = spawn(process.execPath, args, { cwd: SERVER_DIRECTORY, env });
    child.stderr.on('data', bytes => logStream.write(bytes));
    startAttemptCount++;

    return new Promise((resolve, reject) => {
      createInterface(child.stdout).on('line', line => {
        if (!line.startsWith(INFO_LINE_PREFIX)) logStream.write(`${line}\n`);
        const match = READY_PATTERN.exec(line);
        if (!match) return;
        managed.url = match[1];
        startAttemptCount = 0;
        resolve();
      });

      child.on('exit', () => {
        managed.url = undefined;
        if (isStopped) return;
        if (startAttemptCount === MAX_START_ATTEMPTS) {
          reject(new Error(`Process did not start: command=${commandName} log=${logStream.path}`));
          return;
        }
        if (startAttemptCount === 0 && !child.killed) managed.crashCount++;
        managed.ready = launchProcess();
        resolve(managed.ready);
      });
    });
  }

  return managed;
}
