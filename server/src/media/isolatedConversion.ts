import { fork } from 'node:child_process';
import { on } from 'node:events';
import { join } from 'node:path';
import { MINUTE_MS } from '@traction/core/duration';
import pLimit from 'p-limit';

/** sharp ships no HEVC decoder. The WebAssembly one blocks its thread and never frees its memory. */
type Decoder = 'sharp' | 'heic';

const limitProcesses = pLimit(1);

async function runConversionProcess(inputPath: string, decoder: Decoder): Promise<Buffer> {
  const child = fork(join(import.meta.dirname, 'conversionProcess.ts'), [inputPath, decoder], {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
    stdio: 'ignore',
    timeout: MINUTE_MS,
  });
  for await (const [jpeg] of on(child, 'message', { close: ['close'] })) return jpeg;
  throw new Error(
    `Photo conversion failed: decoder=${decoder} exitCode=${child.exitCode} signal=${child.signalCode}`,
  );
}

/** Returns the full-size JPEG of a photo that takes too much memory to decode in the API process. */
export function convertInChildProcess(inputPath: string, decoder: Decoder): Promise<Buffer> {
  return limitProcesses(() => runConversionProcess(inputPath, decoder));
}
