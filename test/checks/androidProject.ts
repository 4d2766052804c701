import { hasFile, listNativeFiles, readText } from './repository';

const MAIN_DIRECTORY = 'android/app/src/main';

const FILE_RESOURCE_PATTERN = /\/res\/(drawable|mipmap|raw)[^/]*\/(\w+)\./g;
const VALUE_RESOURCE_PATTERN = /<(color|string|style) name="(\w+)"/g;
const REFERENCE_PATTERN = /(?:@|\bR\.|\/)(color|drawable|mipmap|raw|string|style)[/.](\w+)/g;

/** Returns each match as `type/name`. */
function matchResources(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
}

export function checkAndroidReferences(): string[] {
  const paths = listNativeFiles(/^android\/app\/src\/main\//);
  const sources = paths
    .filter(path => /\.(kt|xml)$/.test(path))
    .map(readText)
    .join('\n');
  const definedResources = [
    ...matchResources(paths.join('\n'), FILE_RESOURCE_PATTERN),
    ...matchResources(sources, VALUE_RESOURCE_PATTERN),
  ];
  const classPaths = [...sources.matchAll(/android:name="\.([\w.]+)"/g)].map(
    ([, className]) =>
      `${MAIN_DIRECTORY}/java/app/traction/mobile/${className.replaceAll('.', '/')}.kt`,
  );
  return [
    ...matchResources(sources, REFERENCE_PATTERN)
      .filter(resource => !definedResources.includes(resource))
      .map(resource => `Resource is not defined: ${resource}`),
    ...classPaths
      .filter(path => !hasFile(path))
      .map(path => `Manifest class does not exist: ${path}`),
  ];
}
