import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a program in the repository root and returns its standard output. */
export function runProgram(program: string, args: string[]): string {
  return execFileSync(program, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}

export function runReactNativeCli(args: string[]): string {
  return runProgram(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}

export function readText(path: string): string {
  return readFileSync(resolve(ROOT_DIRECTORY, path), 'utf8');
}

export function hasFile(path: string): boolean {
  return existsSync(resolve(ROOT_DIRECTORY, path));
}

/** Lists the files of android/ and ios/ whose path matches `pattern` and that Git does not ignore. */
export function listNativeFiles(pattern: RegExp): string[] {
  return runProgram('git', [
    'ls-files',
    '--cached',
    '--others',
    '--exclude-standard',
    'android',
    'ios',
  ])
    .split('\n')
    .filter(path => pattern.test(path) && hasFile(path));
}

export function resetOutputDirectory(name: string): string {
  const directory = join(ROOT_DIRECTORY, 'test/out', name);
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  return directory;
}

/** Prints the result of one check. Any error makes the process exit with status 1. */
export function reportCheck(name: string, errors: string[]): void {
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const error of errors) console.log(`  ${error}`);
  if (errors.length > 0) process.exitCode = 1;
}
