import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

import {findDevelopmentSources, findUnlinkedPackages} from './checkPhoneRules';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.dev/phone');

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** A release bundle does not build without these variables. The app rejects this value at launch. */
const BUNDLE_ENVIRONMENT = {
  FIREBASE_API_KEY: 'unset',
  FIREBASE_APP_ID: 'unset',
  FIREBASE_PROJECT_ID: 'unset',
};

function runReactNative(command: string, options: string[] = []): string {
  const cliPath = path.join(
    PROJECT_DIRECTORY,
    'node_modules/react-native/cli.js',
  );
  return execFileSync(process.execPath, [cliPath, command, ...options], {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, ...BUNDLE_ENVIRONMENT},
    encoding: 'utf8',
  });
}

function checkAutolinking(): void {
  const unlinkedPackages = findUnlinkedPackages(
    JSON.parse(runReactNative('config')),
  );
  if (unlinkedPackages.length > 0) {
    throw new Error(
      `Packages are not autolinked on both platforms: ${unlinkedPackages.join(', ')}`,
    );
  }
  console.log('autolinking: passed');
}

function checkCodegen(): void {
  runReactNative('codegen', [
    '--platform=all',
    `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`,
  ]);
  console.log('codegen: passed');
}

function compileBytecode(bundlePath: string): string {
  const compilerPath = HERMESC_PATHS[process.platform];
  if (!compilerPath) {
    throw new Error(`hermesc has no binary for platform ${process.platform}`);
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(
      PROJECT_DIRECTORY,
      'node_modules/hermes-compiler/hermesc',
      compilerPath,
    ),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
  );
  return bytecodePath;
}

function checkReleaseBundle(platform: 'android' | 'ios'): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative('bundle', [
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  const developmentSources = findDevelopmentSources(
    JSON.parse(readFileSync(sourceMapPath, 'utf8')),
    PROJECT_DIRECTORY,
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains ${developmentSources.join(', ')}`,
    );
  }
  const bytecodeMb = statSync(compileBytecode(bundlePath)).size / 1e6;
  console.log(
    `${platform} bundle: passed, ${bytecodeMb.toFixed(1)} MB of bytecode`,
  );
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
checkAutolinking();
checkCodegen();
checkReleaseBundle('android');
checkReleaseBundle('ios');
