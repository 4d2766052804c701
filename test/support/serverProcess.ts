import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts another operating-system process that serves the database of `server`. */
export async function startServerProcess({ database, mediaDirectory }) {
  const child = fork(
    new URL('./serverProcessMain.ts', import.meta.url),
    [database.url, mediaDirectory],
    { execArgv: ['--import', 'tsx'] },
  );
  const exited = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exited]);
  if (!child.connected) throw new Error(`Server process exited: exitCode=${child.exitCode}`);
  return {
    url,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
