import { join } from 'node:path';
import { APPLICATION_ID } from '@traction/core/api/billing';
import {
  hasFile,
  listNativeFiles,
  readText,
  resetOutputDirectory,
  runReactNativeCli,
} from './repository';

const JAVA_SPEC_DIRECTORY =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs';
const OBJC_SPEC_PATH = 'build/generated/ios/ReactCodegen/TractionSpec/TractionSpec.h';

const packageJson = JSON.parse(readText('package.json'));

export function checkAutolinking(): string[] {
  const { project, dependencies } = JSON.parse(runReactNativeCli(['config']));
  const errors = Object.keys(packageJson.dependencies)
    .filter(name => hasFile(`node_modules/${name}/android`))
    .flatMap(name =>
      ['android', 'ios']
        .filter(platform => !dependencies[name]?.platforms[platform])
        .map(platform => `Library is not linked: name=${name} platform=${platform}`),
    );
  if (project.android.applicationId !== APPLICATION_ID) {
    errors.push(`Expected applicationId=${APPLICATION_ID}, found ${project.android.applicationId}`);
  }
  return errors;
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

function checkIosModule(name: string, codegenDirectory: string): string[] {
  const header = readText(join(codegenDirectory, OBJC_SPEC_PATH));
  const [protocol] = new RegExp(`@protocol Native${name}Spec [^]*?@end`).exec(header);
  const source = collapseWhitespace(readText(`ios/TractionModules/Traction${name}.mm`));
  return protocol
    .match(/^- [^;]+/gm)
    .map(collapseWhitespace)
    .filter(signature => !source.includes(`${signature} {`))
    .map(signature => `Traction${name}.mm lacks ${signature}`);
}

function readKotlinClass(className: string): string {
  return listNativeFiles(new RegExp(`/${className}\\.kt$`))
    .map(readText)
    .join('');
}

function checkAndroidModule(name: string, codegenDirectory: string): string[] {
  const spec = readText(join(codegenDirectory, JAVA_SPEC_DIRECTORY, `Native${name}Spec.java`));
  const source = readKotlinClass(`${name}Module`);
  const errors = [...spec.matchAll(/public abstract \w+ (\w+)\((.*)\);/g)]
    .map(
      ([, method, parameters]) =>
        `override fun ${method}(${parameters.replace(/(\w+) (\w+)/g, '$2: $1')})`,
    )
    .filter(signature => !source.includes(signature))
    .map(signature => `${name}Module.kt lacks ${signature}`);
  if (!readKotlinClass('TractionPackage').includes(`::${name}Module`)) {
    errors.push(`TractionPackage.kt does not register ${name}Module`);
  }
  return errors;
}

export function checkTurboModules(): string[] {
  const codegenDirectory = resetOutputDirectory('codegen');
  runReactNativeCli(['codegen', '--platform', 'all', '--outputPath', codegenDirectory]);
  return Object.keys(packageJson.codegenConfig.ios.modulesProvider)
    .map(moduleName => moduleName.replace(/^Traction/, ''))
    .flatMap(name => [
      ...checkIosModule(name, codegenDirectory),
      ...checkAndroidModule(name, codegenDirectory),
    ]);
}
