// Builds both release bundles, compiles them with hermesc, and checks their contents and size.
import { statSync } from 'node:fs';
import { join, relative } from 'node:path';
import {
  readText,
  reportCheck,
  resetOutputDirectory,
  ROOT_DIRECTORY,
  runProgram,
  runReactNativeCli,
} from './repository';

const MAX_BYTECODE_BYTES = 7_000_000;
const LISTED_PACKAGE_COUNT = 10;
const UNSHIPPED_PATH_PATTERN = /^(dev|test|bench|server)\/|^(src|core)\/.*__tests__\//;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

interface BundledModule {
  path: string;
  sizeBytes: number;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function buildBundle(platform: string, bundlePath: string): void {
  const options = {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    // As in the native release builds, which leave minification to hermesc.
    '--minify': 'false',
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
  };
  runReactNativeCli(['bundle', ...Object.entries(options).flat()]);
}

/** Returns the size of the bytecode in bytes. */
function compileBundle(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  runProgram(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

/** Metro's source map has one section per module. */
function listModules(bundlePath: string): BundledModule[] {
  const { sections } = JSON.parse(readText(`${bundlePath}.map`));
  const lines = readText(bundlePath).split('\n');
  return sections.map(({ offset, map }, index) => {
    const moduleLines = lines.slice(offset.line, sections[index + 1]?.offset.line);
    return {
      path: relative(ROOT_DIRECTORY, map.sources[0]),
      sizeBytes: Buffer.byteLength(moduleLines.join('\n')),
    };
  });
}

function getPackageName(path: string): string {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? path.split('/')[0];
}

function printLargestPackages(modules: BundledModule[]): void {
  const sizes = new Map<string, number>();
  for (const { path, sizeBytes } of modules) {
    const name = getPackageName(path);
    sizes.set(name, (sizes.get(name) ?? 0) + sizeBytes);
  }
  const largest = [...sizes].sort((a, b) => b[1] - a[1]).slice(0, LISTED_PACKAGE_COUNT);
  for (const [name, sizeBytes] of largest)
    console.log(`  ${formatMegabytes(sizeBytes)} of JavaScript: ${name}`);
}

const outputDirectory = resetOutputDirectory('bundles');
for (const platform of ['android', 'ios']) {
  const bundlePath = join(outputDirectory, `${platform}.bundle`);
  buildBundle(platform, bundlePath);
  const modules = listModules(bundlePath);
  reportCheck(
    `${platform}: ${modules.length} modules, none from dev/, test/, bench/ or server/`,
    modules.map(({ path }) => path).filter(path => UNSHIPPED_PATH_PATTERN.test(path)),
  );

  const bytecodeBytes = compileBundle(bundlePath);
  reportCheck(
    `${platform}: ${formatMegabytes(bytecodeBytes)} of bytecode`,
    bytecodeBytes > MAX_BYTECODE_BYTES
      ? [`Expected at most ${formatMegabytes(MAX_BYTECODE_BYTES)}`]
      : [],
  );
  printLargestPackages(modules);
}
