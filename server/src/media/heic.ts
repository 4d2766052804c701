import { fork } from 'node:child_process';
import { on } from 'node:events';
import { join } from 'node:path';
import { MINUTE_MS } from '@traction/core/duration';

let lastConversion: Promise<unknown> = Promise.resolve();

async function runConversionProcess(inputPath: string): Promise<Buffer> {
  const child = fork(join(import.meta.dirname, 'heicProcess.ts'), [inputPath], {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
    stdio: 'ignore',
    timeout: MINUTE_MS,
  });
  for await (const [jpeg] of on(child, 'message', { close: ['close'] })) return jpeg;
  throw new Error(`HEIC conversion failed: exitCode=${child.exitCode} signal=${child.signalCode}`);
}

/**
 * Returns the full-size JPEG of a HEIC photo. sharp ships no HEVC decoder, and the WebAssembly one
 * blocks its thread and never frees its memory, so it runs in a child process, one at a time.
 */
export function convertHeic(inputPath: string): Promise<Buffer> {
  const conversion = lastConversion.then(() => runConversionProcess(inputPath));
  lastConversion = conversion.catch(() => undefined);
  return conversion;
}
