import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { runInTemporaryDirectory } from '../temporaryDirectory';
import { runVideoTool, VideoToolError } from '../videoTools';

afterEach(() => vi.unstubAllEnvs());

function runFailingFfmpeg(errorMessage) {
  return runInTemporaryDirectory(async directory => {
    const script = `#!/bin/sh\necho '${errorMessage}' >&2\nexit 1\n`;
    await writeFile(join(directory, 'ffmpeg'), script, { mode: 0o755 });
    vi.stubEnv('PATH', directory);
    return runVideoTool('ffmpeg', { inputPath: 'input', args: [], timeoutMs: 30_000 });
  });
}

test('a full disk is reported as unavailable, so it does not count against the video', async () => {
  await expect(
    runFailingFfmpeg('Error writing trailer: No space left on device'),
  ).rejects.toMatchObject({ refusal: { status: 503 } });
});

test('any other failure is a VideoToolError', async () => {
  await expect(runFailingFfmpeg('Invalid data found')).rejects.toBeInstanceOf(VideoToolError);
});
