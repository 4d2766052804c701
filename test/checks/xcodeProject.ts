import { basename, dirname, join } from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { LOCALES } from '@traction/core/locale';
import { fonts } from '../../src/theme/typography';
import { hasFile, listNativeFiles, readText, ROOT_DIRECTORY } from './repository';

const FONT_FILES = Object.values(fonts).map(font => `${font}.ttf`);

function listReferencedPaths(project): string[] {
  return (
    Object.values(project.pbxFileReferenceSection())
      .filter(({ sourceTree }) => sourceTree === '"<group>"')
      .map(({ path }) => join('ios', path.replaceAll('"', '')))
      // `pod install` creates these.
      .filter(path => !path.includes('Target Support Files'))
  );
}

function listCatalogImagePaths(): string[] {
  return listNativeFiles(/Contents\.json$/).flatMap(path => {
    const { images = [] } = JSON.parse(readText(path));
    return images.map(({ filename }) => join(dirname(path), filename));
  });
}

export function checkXcodeProject(): string[] {
  const project = xcode
    .project(join(ROOT_DIRECTORY, 'ios/Traction.xcodeproj/project.pbxproj'))
    .parseSync();
  const targetId = project.getFirstTarget().uuid;
  const builtFileNames = [
    project.pbxSourcesBuildPhaseObj(targetId),
    project.pbxResourcesBuildPhaseObj(targetId),
  ]
    .flatMap(phase => phase.files)
    .map(({ value }) => project.pbxBuildFileSection()[value]?.fileRef_comment);
  const targetFiles = listNativeFiles(/^ios\/Traction\/.*\.(swift|storyboard|strings|xcprivacy)$/);
  return [
    ...[...listReferencedPaths(project), ...listCatalogImagePaths()]
      .filter(path => !hasFile(path))
      .map(path => `Referenced file does not exist: ${path}`),
    ...[...targetFiles, ...FONT_FILES]
      .filter(path => !builtFileNames.includes(basename(path)))
      .map(path => `File is in no build phase: ${path}`),
  ];
}

export function checkInfoPlist(): string[] {
  const text = readText('ios/Traction/Info.plist');
  const info = plist.parse(text);
  const permissionKeys = [
    ...Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ...Object.keys(info.NSLocationTemporaryUsageDescriptionDictionary),
  ];
  return [
    ...FONT_FILES.filter(file => !info.UIAppFonts.includes(file)).map(
      file => `UIAppFonts lacks ${file}`,
    ),
    ...(text.match(/TRACTION_\w+/g) ?? [])
      .filter(name => !readText('ios/Settings.xcconfig').includes(`${name} =`))
      .map(name => `Settings.xcconfig lacks ${name}`),
    ...LOCALES.flatMap(locale =>
      permissionKeys
        .filter(
          key =>
            !readText(`ios/Traction/${locale}.lproj/InfoPlist.strings`).includes(`"${key}" = "`),
        )
        .map(key => `${locale}.lproj/InfoPlist.strings lacks ${key}`),
    ),
  ];
}
