import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { videoRefusals } from '@traction/core/api/records';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { getErrorCode } from '../database/errors';

const execFileAsync = promisify(execFile);

const STORAGE_FULL_PATTERN = /No space left on device|Disk quota exceeded/;

/** ffmpeg or ffprobe started, then exited with an error or timed out. */
export class VideoToolError extends Error {}

interface VideoToolOptions {
  inputPath: string;
  /** The arguments that follow the input. */
  args: string[];
  timeoutMs: number;
}

function isSpawnError(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}

/**
 * Runs `tool` on an untrusted file. It can use only the file protocol and the MOV/MP4 demuxer,
 * so a playlist or a concat script cannot make it read another file or a URL.
 */
export async function runVideoTool(
  tool: 'ffmpeg' | 'ffprobe',
  { inputPath, args, timeoutMs }: VideoToolOptions,
): Promise<{ stdout: string; stderr: string }> {
  const inputArgs = ['-protocol_whitelist', 'file', '-f', 'mov', '-i', `file:${inputPath}`];
  try {
    return await execFileAsync(tool, ['-loglevel', 'error', ...inputArgs, ...args], {
      timeout: timeoutMs,
      killSignal: 'SIGKILL',
    });
  } catch (cause) {
    if (getErrorCode(cause) === 'ENOENT') {
      throw new RefusalError(videoRefusals.notInstalled, { cause });
    }
    if (isSpawnError(cause)) throw cause;
    if (STORAGE_FULL_PATTERN.test(String(cause))) {
      throw new RefusalError(commonRefusals.unavailable, { cause });
    }
    throw new VideoToolError(`${tool} failed: inputPath=${inputPath}`, { cause });
  }
}

export async function hasFfmpegFilter(filterName: string): Promise<boolean> {
  const { stdout } = await execFileAsync('ffmpeg', ['-hide_banner', '-filters']);
  return stdout.includes(` ${filterName} `);
}
