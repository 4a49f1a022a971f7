import assert from 'node:assert/strict';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { TEST_PASSWORD } from '../seed/api';
import { staff } from '../seed/people';
import { rootDirectory, workDirectory } from './backend';
import { runExpo } from './expo';

const outputDirectory = path.join(workDirectory, 'bundles');
const environment = { EXPO_PUBLIC_API_URL: 'https://fallbuch.example' };

function readFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith(extension))
    .map((name) => readFileSync(path.join(directory, name), 'utf8'));
}

function checkBundle(platform: 'ios' | 'android'): void {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const sources: string[] = readFiles(directory, '.map').flatMap((map) => JSON.parse(map).sources);
  assert(
    sources.some((source) => source.endsWith('src/device/phone.ts')),
    `the ${platform} bundle lacks the phone's services`,
  );
  const devSources = sources.filter((source) => /^\/?(dev|e2e|src\/testing)\//.test(source));
  assert.deepEqual(devSources, [], `the ${platform} bundle holds development code`);
  const code = readFiles(directory, '.js').join();
  for (const secret of [TEST_PASSWORD, staff.jana.username])
    assert(!code.includes(secret), `the ${platform} bundle holds a test login`);
}

function checkNativeProjects(): void {
  const readProjectFile = (name: string) => readFileSync(path.join(rootDirectory, name), 'utf8');
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /allowBackup="false"/);
  // Android 12 ignores allowBackup in a transfer to a new phone. These rules leave out all files and the keys.
  assert.match(manifest, /dataExtractionRules="@xml\/secure_store_data_extraction_rules"/);
  assert.match(readProjectFile('android/gradle.properties'), /expo\.sqlite\.useSQLCipher=true/);
  assert.match(readProjectFile('ios/Podfile.properties.json'), /"expo\.sqlite\.useSQLCipher": "true"/);
  assert.match(readProjectFile('ios/Fallbuch/AppDelegate.swift'), /isExcludedFromBackup = true/);
  assert.doesNotMatch(readProjectFile('ios/Fallbuch/Info.plist'), /NSMicrophoneUsageDescription/);
}

rmSync(outputDirectory, { recursive: true, force: true });
runExpo(
  rootDirectory,
  [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ],
  environment,
);
checkBundle('ios');
checkBundle('android');
runExpo(rootDirectory, ['prebuild', '--no-install'], environment);
checkNativeProjects();
console.log('The iOS and Android bundles and native projects are built, and hold no development code.');
